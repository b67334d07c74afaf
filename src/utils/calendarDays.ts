const DAY_MS = 86_400_000;

/** Returns the number of days from 1970-01-01 to the local calendar date of `timestampMs`. */
export function getLocalDayNumber(timestampMs: number): number {
  const date = new Date(timestampMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Returns the timestamp of local noon on `dayNumber`. */
export function getLocalNoon(dayNumber: number): number {
  return new Date(1970, 0, 1 + dayNumber, 12).getTime();
}

/** Counts consecutive days up to `today`. A streak that ended yesterday still counts. */
export function countStreakDays(dayNumbers: readonly number[], today: number): number {
  const activeDays = new Set(dayNumbers);
  const lastDay = activeDays.has(today) ? today : today - 1;
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}
