import type { SearchFilters } from '@wortfarbe/dictionary';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { advanceTime } from '../../../test/advanceTime';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { storeQuiz } from '../../../test/quizFixtures';
import { press } from '../../../test/renderApp';
import { createGuestScope, findEntryId } from '../../../test/testDatabases';
import { App } from '../../App';
import { loadActiveQuiz } from '../../database/quizSessions';
import { parseSettings, saveSettings } from '../../database/settings';
import { listRecentSessions } from '../../database/statistics';

interface QuizOptions {
  filters?: SearchFilters;
  settings?: object;
  services?: Partial<TestServices>;
}

/** Opens a quiz on exactly `lemmas` by resuming it. */
async function openQuiz(lemmas: string[], { filters, settings, services }: QuizOptions = {}) {
  const scope = await createGuestScope();
  await saveSettings(scope.database, parseSettings(settings, 'en'));
  await storeQuiz(scope, [], await Promise.all(lemmas.map((lemma) => findEntryId(lemma, filters))));
  const testServices = createTestServices({
    openUserDatabase: async () => scope.database,
    ...services,
  });
  render(<App services={testServices} />);
  await press('button', 'Continue');
  await screen.findByRole('button', { name: 'der', disabled: false });
  return { scope, services: testServices };
}

function queryHeadword(name: string) {
  return screen.queryByRole('heading', { name });
}

describe('before the answer', () => {
  test('the audio has no article', async () => {
    const { services } = await openQuiz(['Zeitung']);
    expect(services.speaker.spokenTexts).toEqual(['Zeitung']);
  });

  test('no text or label shows an article with the noun', async () => {
    await openQuiz(['Zeitung']);
    expect([
      ...screen.queryAllByText(/die Zeitung/),
      ...screen.queryAllByLabelText(/die Zeitung/),
    ]).toEqual([]);
  });

  test('the question is announced to screen readers', async () => {
    await openQuiz(['Zeitung']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Zeitung. newspaper. Which article?',
    );
  });

  test('nothing is spoken with autoplay off', async () => {
    const { services } = await openQuiz(['Zeitung'], { settings: { isAutoplayOn: false } });
    expect(services.speaker.spokenTexts).toEqual([]);
  });
});

describe('after the answer', () => {
  test('the audio includes the article', async () => {
    const { services } = await openQuiz(['Zeitung']);
    await press('button', 'der');
    expect(services.speaker.spokenTexts).toEqual(['Zeitung', 'die Zeitung']);
  });

  test('the verdict is announced to screen readers', async () => {
    await openQuiz(['Zeitung']);
    await press('button', 'die');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Correct! die Zeitung. Nouns ending in -ung take die.',
    );
  });

  test('the plural appears', async () => {
    await openQuiz(['Zeitung']);
    await press('button', 'die');
    expect(screen.getByText('plural die Zeitungen')).toBeVisible();
  });

  test('the rule is explained', async () => {
    await openQuiz(['Zeitung']);
    await press('button', 'der');
    expect(screen.getByText('Nouns ending in -\u2060ung take die.')).toBeOnTheScreen();
  });

  test('a noun that breaks its rule is called an exception', async () => {
    await openQuiz(['Apfel']);
    await press('button', 'die');
    expect(screen.getByText(/Apfel is an exception\./)).toBeOnTheScreen();
  });

  test('both articles of Joghurt are shown', async () => {
    await openQuiz(['Joghurt']);
    await press('button', 'das');
    expect(queryHeadword('der/das Joghurt')).toBeOnTheScreen();
  });

  test('the article of a homonym gets the difference explained', async () => {
    await openQuiz(['See'], { filters: { gender: 'm' } });
    await press('button', 'die');
    expect(screen.getByText('die See means “sea”, but der See means “lake”.')).toBeOnTheScreen();
  });

  test('the answer is stored at once', async () => {
    const { scope } = await openQuiz(['Apfel', 'Hund']);
    await press('button', 'die');
    await advanceTime(10);
    expect((await loadActiveQuiz(scope))?.answers).toMatchObject([
      { chosen: 'f', isCorrect: false },
    ]);
  });
});

describe('the next question', () => {
  test('comes after 1.2 seconds', async () => {
    await openQuiz(['Apfel', 'Hund']);
    await press('button', 'der');
    await advanceTime(1100);
    expect(queryHeadword('Hund')).toBeNull();
    await advanceTime(100);
    expect(queryHeadword('Hund')).toBeOnTheScreen();
  });

  test('comes on a tap', async () => {
    await openQuiz(['Apfel', 'Hund']);
    await press('button', 'der');
    await advanceTime(400);
    await press('button', 'Tap to continue');
    expect(queryHeadword('Hund')).toBeOnTheScreen();
  });

  test('waits after a mistake when the switch is on', async () => {
    await openQuiz(['Apfel', 'Hund'], { settings: { waitsAfterMistake: true } });
    await press('button', 'das');
    await advanceTime(5000);
    expect(queryHeadword('der Apfel')).toBeOnTheScreen();
  });

  test('always waits with a screen reader', async () => {
    await openQuiz(['Apfel', 'Hund'], { services: { isScreenReaderEnabled: async () => true } });
    await press('button', 'der');
    await advanceTime(5000);
    expect(queryHeadword('der Apfel')).toBeOnTheScreen();
  });

  test('is not answered by the second tap of a double tap', async () => {
    await openQuiz(['Apfel', 'Hund']);
    await press('button', 'der');
    await press('button', 'das');
    fireEvent.press(screen.getByRole('button', { name: 'das' }));
    expect(queryHeadword('Hund')).toBeOnTheScreen();
  });
});

describe('quitting', () => {
  test('saves the quiz as abandoned', async () => {
    const { scope } = await openQuiz(['Apfel', 'Hund']);
    await press('button', 'der');
    await press('button', 'Quit quiz');
    await press('button', 'Quit');
    await screen.findByRole('searchbox');
    expect(await listRecentSessions(scope)).toMatchObject([
      { status: 'abandoned', answerCount: 1 },
    ]);
  });

  test('by the back button asks first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openQuiz(['Apfel', 'Hund']);
    act(() =>
      addListener.mock.calls.forEach(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
    );
    expect(await screen.findByText('Quit this quiz?')).toBeOnTheScreen();
  });
});

describe('Results', () => {
  beforeEach(async () => {
    await openQuiz(['Zeitung']);
    await press('button', 'der');
    await advanceTime(1200);
  });

  test('repeats the rule for a missed noun', async () => {
    expect(
      await screen.findByRole('button', { name: /^die Zeitung,.*Nouns ending in -ung take die/ }),
    ).toBeOnTheScreen();
  });

  test('retries a single missed noun', async () => {
    await press('button', 'Retry 1 missed noun');
    expect(await screen.findByRole('heading', { name: 'Zeitung' })).toBeOnTheScreen();
  });
});
