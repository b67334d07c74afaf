import { getReliabilityPercentage } from '../../utils/ruleReliability';

test('a rule with a single exception stays below 100 percent', () => {
  expect(getReliabilityPercentage({ nounCount: 3000, exceptionCount: 1 })).toBe(99);
});
