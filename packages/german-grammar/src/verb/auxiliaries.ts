import type { Person, SimpleTense } from './formKeys';
import { conjugateSimpleTenses } from './simpleTenses';
import { joinWord } from './verbWord';

const AUXILIARY_PARADIGMS = {
  haben: conjugateSimpleTenses({
    baseInfinitive: 'haben',
    present: ['hat'],
    preterite: ['hatte'],
    subjunctive2: ['hätte'],
    participle2: ['gehabt'],
  }),
  sein: conjugateSimpleTenses({
    baseInfinitive: 'sein',
    present: ['ist'],
    preterite: ['war'],
    subjunctive2: ['wäre'],
    participle2: ['gewesen'],
  }),
  werden: conjugateSimpleTenses({
    baseInfinitive: 'werden',
    present: ['wird'],
    preterite: ['wurde'],
    subjunctive2: ['würde'],
    participle2: ['geworden'],
  }),
};

/** Returns the preferred variant of the finite auxiliary. */
export function getAuxiliaryForm(
  auxiliary: keyof typeof AUXILIARY_PARADIGMS,
  tense: SimpleTense,
  person: Person,
): string {
  return AUXILIARY_PARADIGMS[auxiliary][tense][person].map(joinWord)[0] ?? '';
}
