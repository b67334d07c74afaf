import { countStreakDays, getLocalDayNumber, getLocalNoon } from '../../utils/calendarDays';

test.each([
  ['counts consecutive days up to today', [8, 9, 10], 3],
  ['keeps a streak that ended yesterday', [8, 9], 2],
  ['ends after a missed day', [7, 8], 0],
  ['stops at a gap', [6, 7, 9, 10], 2],
  ['is zero without answers', [], 0],
])('the streak %s', (_description, dayNumbers, expected) => {
  expect(countStreakDays(dayNumbers, 10)).toBe(expected);
});

test('the day number changes at local midnight', () => {
  const midnight = new Date(2027, 2, 29).getTime();
  expect([getLocalDayNumber(midnight - 1), getLocalDayNumber(midnight)]).toEqual([20905, 20906]);
});

test('local noon lies on its own day', () => {
  expect(getLocalNoon(20906)).toBe(new Date(2027, 2, 29, 12).getTime());
});
