import { loadQuizNouns } from '@wortfarbe/dictionary';
import { GENDERS, type Gender } from '@wortfarbe/german-grammar';
import fc from 'fast-check';
import { findEntryId, getDictionary } from '../../../test/testDatabases';
import { questionAdvanced, questionAnswered, quizLoaded, quizReducer } from '../../store/quizSlice';

async function createState(lemmas: string[]) {
  const questionIds = await Promise.all(lemmas.map((lemma) => findEntryId(lemma)));
  const nouns = await loadQuizNouns(await getDictionary(), questionIds, {
    translationLanguage: 'en',
    interfaceLanguage: 'en',
  });
  return quizReducer(
    null,
    quizLoaded({
      nouns,
      quiz: { id: 'id', source: 'all', sourceValue: null, startedAt: 0, questionIds, answers: [] },
    }),
  );
}

const createAnswerAction = (chosen: Gender) => questionAnswered({ chosen, answeredAt: 0 });

test.each([
  ['m', true],
  ['n', true],
  ['f', false],
] as const)('gender %s for Joghurt is correct: %s', async (chosen, isCorrect) => {
  expect(
    quizReducer(await createState(['Joghurt']), createAnswerAction(chosen))?.quiz.answers,
  ).toMatchObject([{ isCorrect }]);
});

test('a second answer to the same question is ignored', async () => {
  const state = [createAnswerAction('f'), createAnswerAction('m')].reduce(
    quizReducer,
    await createState(['Apfel', 'Hund']),
  );
  expect(state?.quiz.answers).toMatchObject([{ chosen: 'f' }]);
});

test('any sequence of taps answers the questions in order, each once and scored by its own noun', async () => {
  const initialState = await createState(['Apfel', 'Gabel', 'Haus']);
  const actions = fc.array(
    fc.constantFrom<Parameters<typeof quizReducer>[1]>(
      questionAdvanced(),
      ...GENDERS.map(createAnswerAction),
    ),
    { maxLength: 20 },
  );
  fc.assert(
    fc.property(actions, (sequence) => {
      const answers = sequence.reduce(quizReducer, initialState)?.quiz.answers ?? [];
      expect(answers.map(({ entryId, isCorrect }) => [entryId, isCorrect])).toEqual(
        answers.map(({ chosen }, index) => [
          initialState?.quiz.questionIds[index],
          chosen === GENDERS[index],
        ]),
      );
    }),
    { seed: 20270110 },
  );
});
