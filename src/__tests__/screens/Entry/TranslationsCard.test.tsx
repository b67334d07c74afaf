import { render, screen } from '@testing-library/react-native';
import type { Entry, Language } from '@wortfarbe/dictionary';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { press } from '../../../../test/renderApp';
import { parseSettings } from '../../../database/settings';
import { createI18n } from '../../../i18n/createI18n';
import { TranslationsCard } from '../../../screens/Entry/TranslationsCard';
import { createStore } from '../../../store/createStore';

const PARTIAL_TRANSLATIONS = { en: ['table', 'desk'], pl: ['stół'] };

function renderCard(translations: Entry['translations'], translationLanguage: Language): void {
  render(
    <Provider store={createStore({ settings: parseSettings({ translationLanguage }, 'en') })}>
      <I18nextProvider i18n={createI18n('en')}>
        <TranslationsCard translations={translations} />
      </I18nextProvider>
    </Provider>,
  );
}

test('shows the chosen language without a mark', () => {
  renderCard(PARTIAL_TRANSLATIONS, 'pl');

  expect(screen.getByText('stół')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shown in English')).toBeNull();
});

test('marks English when it stands in for the chosen language', () => {
  renderCard(PARTIAL_TRANSLATIONS, 'tr');

  expect(screen.getByText('table, desk')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shown in English')).toBeOnTheScreen();
});

test('counts and lists only the languages that exist', async () => {
  renderCard(PARTIAL_TRANSLATIONS, 'en');

  await press('button', 'Show all 2');

  expect(screen.queryByText('Français')).toBeNull();
  expect(screen.getByText(/no translation into the other languages/)).toBeOnTheScreen();
});

test('has no button when English is the only language', () => {
  renderCard({ en: ['table'] }, 'en');

  expect(screen.queryByRole('button')).toBeNull();
});
