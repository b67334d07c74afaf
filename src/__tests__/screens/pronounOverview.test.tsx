import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { openEntry } from '../../../test/openEntry';

async function openOverview(): Promise<void> {
  await openEntry('ich');
  await press('button', 'All pronouns side by side');
  await screen.findByText('Personal, reflexive and possessive');
}

test('one row holds the personal, reflexive and possessive forms of a person', async () => {
  await openOverview();

  for (const cellLabel of ['Dative: ihm', 'reflexive, dative: sich', 'possessive: sein']) {
    expect(screen.getByLabelText(`3rd person masculine, ${cellLabel}`)).toBeOnTheScreen();
  }
});

test('every cell has a form', async () => {
  await openOverview();

  expect(screen.queryByLabelText(/no such form$/)).toBeNull();
});

test('the possessive table follows the chosen case', async () => {
  await openOverview();

  await press('radio', 'Dat.');

  expect(screen.getByLabelText('2nd person plural, masculine: eurem')).toBeOnTheScreen();
});

test('a tapped cell shows its example and opens its entry at that form', async () => {
  await openOverview();

  await press('button', 'formal address, Dative: Ihnen');
  await screen.findByText('Kann ich Ihnen helfen?');
  await press('button', 'Open “Sie”');

  expect(await screen.findByRole('button', { name: 'Dative: Ihnen' })).toBeSelected();
});
