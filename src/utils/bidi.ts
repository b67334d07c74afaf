import type { Direction } from '../i18n/languages';

const ISOLATE_START = { ltr: '\u2066', rtl: '\u2067' } as const;
const ISOLATE_END = '\u2069';

/** Returns the Unicode isolates that keep text in `textDirection` inside `layoutDirection`. */
export function getIsolates(
  textDirection: Direction,
  layoutDirection: Direction,
): [string, string] {
  return textDirection === layoutDirection ? ['', ''] : [ISOLATE_START[textDirection], ISOLATE_END];
}
