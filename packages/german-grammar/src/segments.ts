import type { Forms, Gender } from './categories';

export type SegmentRole = 'plain' | 'subject' | 'article' | 'umlaut' | 'stemVowel' | 'ending';

/** A substring of a form. `gender` is set on the articles and endings that express one. */
export interface FormSegment {
  text: string;
  role: SegmentRole;
  gender?: Gender;
}

/** Concatenating the segment texts gives the whole form, spaces included. */
export type MarkedForm = FormSegment[];

/** Like `Forms`, with each variant split into segments. */
export type MarkedForms = Record<string, MarkedForm[]>;

/** A form as it occurs in text, without article or subject, and the first cell that holds it. */
export interface SearchForm {
  form: string;
  formKey: string;
}

export function joinSegments(form: MarkedForm): string {
  return form.map((segment) => segment.text).join('');
}

export function toPlainForms(markedForms: MarkedForms): Forms {
  return Object.fromEntries(
    Object.entries(markedForms).map(([formKey, variants]) => [formKey, variants.map(joinSegments)]),
  );
}

/** Returns a one-segment list, or an empty list if `text` is empty. */
export function createSegments(text: string, role: SegmentRole, gender?: Gender): MarkedForm {
  if (text === '') {
    return [];
  }
  return [gender ? { text, role, gender } : { text, role }];
}

const UMLAUT_BY_VOWEL: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü' };

/**
 * Splits `form` by comparing it with `base`: vowels that gained an umlaut are marked, and so is
 * everything from the first other difference on.
 */
export function markChanges(base: string, form: string): MarkedForm {
  const segments: MarkedForm = [];
  let segmentStart = 0;
  let baseIndex = 0;
  let formIndex = 0;
  for (; formIndex < form.length && baseIndex < base.length; formIndex++, baseIndex++) {
    const baseLetter = base.charAt(baseIndex);
    const formLetter = form.charAt(formIndex);
    if (formLetter === UMLAUT_BY_VOWEL[baseLetter]) {
      segments.push(...createSegments(form.slice(segmentStart, formIndex), 'plain'));
      segments.push(...createSegments(formLetter, 'umlaut'));
      segmentStart = formIndex + 1;
      // A double vowel takes a single umlaut: Saal, Säle.
      if (base.charAt(baseIndex + 1) === baseLetter.toLowerCase()) {
        baseIndex++;
      }
    } else if (formLetter !== baseLetter) {
      break;
    }
  }
  return [
    ...segments,
    ...createSegments(form.slice(segmentStart, formIndex), 'plain'),
    ...createSegments(form.slice(formIndex), 'ending'),
  ];
}
