import fc from 'fast-check';
import { countScore, getPercentage } from '../../utils/score';

const options = { seed: 20270110 };
const answerLists = fc.array(fc.record({ isCorrect: fc.boolean() }), {
  minLength: 1,
  maxLength: 50,
});

test.each([
  [7, 10, 70],
  [2, 3, 67],
  [1, 3, 33],
  [0, 0, 0],
])('%i of %i is %i percent', (correctCount, answerCount, expected) => {
  expect(getPercentage({ correctCount, answerCount })).toBe(expected);
});

test('a quiz scores 100 percent exactly when every answer is correct', () => {
  fc.assert(
    fc.property(answerLists, (answers) => {
      expect(getPercentage(countScore(answers)) === 100).toBe(
        answers.every((answer) => answer.isCorrect),
      );
    }),
    options,
  );
});

test('a further correct answer never lowers the percentage', () => {
  fc.assert(
    fc.property(answerLists, (answers) => {
      expect(getPercentage(countScore([...answers, { isCorrect: true }]))).toBeGreaterThanOrEqual(
        getPercentage(countScore(answers)),
      );
    }),
    options,
  );
});
