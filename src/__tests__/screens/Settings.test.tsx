import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { createTestServices } from '../../../test/createTestServices';
import { press, renderApp } from '../../../test/renderApp';
import { loadSettings } from '../../database/settings';

async function openSettings(services = createTestServices()) {
  await renderApp(services);
  await press('tab', 'Settings');
  return services;
}

test('a voice speed plays a sample at that speed', async () => {
  const { speaker } = await openSettings();
  await press('radio', '0.75×');
  expect(speaker.utterances).toEqual([{ text: 'der Apfel, die Birne, das Brot', rate: 0.75 }]);
});

test('a missing voice is explained', async () => {
  const services = createTestServices();
  services.speaker.hasVoice = false;
  await openSettings(services);
  expect(await screen.findByText(/No German voice is installed/)).toBeOnTheScreen();
});

test('About shows the version', async () => {
  await openSettings();
  await press('button', 'About');
  expect(await screen.findByText('Version 1.2.3')).toBeOnTheScreen();
});

test('a right-to-left language is stored before the announced restart', async () => {
  const services = await openSettings();
  await press('button', /^App language/);
  await press('radio', 'فارسی');
  await press('button', 'Restart');
  await waitFor(() => expect(services.layoutDirection.restartApp).toHaveBeenCalledTimes(1));
  expect(await loadSettings(await services.openUserDatabase(), 'en')).toMatchObject({
    interfaceLanguage: 'fa',
  });
});

test('the restart dialog waits until iOS has dismissed the language sheet', async () => {
  await openSettings();
  await press('button', /^App language/);
  await press('radio', 'فارسی');

  await advanceTime(499);
  expect(screen.queryByRole('button', { name: 'Restart' })).toBeNull();
  await advanceTime(1);

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});

test('the native parts of the interface follow the chosen theme', async () => {
  const setNativeTheme = jest.fn();
  await openSettings(createTestServices({ setNativeTheme }));

  await press('radio', 'Dark');

  await waitFor(() => expect(setNativeTheme.mock.calls).toEqual([['system'], ['dark']]));
});

test('a start in the wrong direction stores the right one and never restarts', async () => {
  const { layoutDirection } = await renderApp(
    createTestServices({ getDeviceLanguageTags: () => ['ar'] }),
  );
  expect(layoutDirection.setRtl).toHaveBeenCalledWith(true);
  expect(layoutDirection.restartApp).not.toHaveBeenCalled();
});

test('an exception to an article rule opens its entry', async () => {
  await openSettings();
  await press('button', 'Article rules');
  await press('button', /^Fruit/);
  await press('button', /^der Apfel,/);
  expect(await screen.findByRole('button', { name: 'Add Apfel to favourites' })).toBeOnTheScreen();
});
