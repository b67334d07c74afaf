import { storeQuiz } from '../../../test/quizFixtures';
import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { createQuiz, resumeQuiz, type QuizContext } from '../../quiz/quizLifecycle';

let context: QuizContext;

beforeEach(async () => {
  context = {
    scope: await createGuestScope(),
    dictionary: await getDictionary(),
    languages: { translationLanguage: 'de', interfaceLanguage: 'de' },
    nowMs: 0,
  };
});

test('an empty source gives no quiz', async () => {
  expect(await createQuiz(context, { kind: 'review' }, 10)).toBeNull();
});

test('a question never shows the German definition', async () => {
  const loadedQuiz = await createQuiz(
    context,
    { kind: 'retry', entryIds: [await findEntryId('Apfel')] },
    1,
  );
  expect(loadedQuiz?.nouns[0]?.translation).toEqual({ text: 'apple', language: 'en' });
});

test('a resumed quiz drops an open question that the dictionary lacks', async () => {
  const appleId = await findEntryId('Apfel');
  const { quiz } = await resumeQuiz(
    context,
    await storeQuiz(context.scope, [], [999_999, appleId]),
  );
  expect(quiz.questionIds).toEqual([appleId]);
});
