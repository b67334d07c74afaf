/** The code points of zero in the Latin, Arabic, Persian, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

/** Returns the digits in `text` as ASCII digits, and drops every other character. */
export function extractDigits(text: string): string {
  return [...text]
    .flatMap((character) => ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero))
    .filter((value) => value >= 0 && value <= 9)
    .join('');
}
