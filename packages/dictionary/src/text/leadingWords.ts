import type { Language } from '../classifications';
import { normalizeText } from './foldText';

type MarkedWordType = 'noun' | 'verb';

function createPattern(words: string, elisions = ''): RegExp {
  const alternatives = [
    ...words.split(' ').map((word) => `${word} `),
    ...elisions.split(' ').flatMap((word) => (word ? [`${word}' ?`] : [])),
  ];
  return new RegExp(`^(?:${alternatives.join('|')})+(?=\\S)`, 'i');
}

/** Articles mark a noun; infinitive markers and pronouns mark a verb. */
const LEADING_WORDS: Partial<Record<Language, Partial<Record<MarkedWordType, RegExp>>>> = {
  en: { noun: createPattern('the a an'), verb: createPattern('to i you he she it we they') },
  fr: {
    noun: createPattern('le la les un une des du de', 'l d'),
    verb: createPattern('se je tu il elle on nous vous ils elles', 's j'),
  },
  es: {
    noun: createPattern('el la los las un una unos unas'),
    verb: createPattern('yo tú él ella nosotros'),
  },
  it: {
    noun: createPattern('il lo la i gli le un uno una', 'l un'),
    verb: createPattern('io tu lui lei noi voi'),
  },
  pt: {
    noun: createPattern('o a os as um uma uns umas'),
    verb: createPattern('se eu ele ela nós'),
  },
  ro: { noun: createPattern('un o niște'), verb: createPattern('a se a-și eu') },
  tr: { noun: createPattern('bir') },
  uz: { noun: createPattern('bir') },
  hi: { noun: createPattern('एक') },
  fa: { noun: createPattern('یک يك') },
  // Only a bare alef starts the article, so ألم keeps its letters.
  ar: { noun: /^[اٱ][\u064b-\u0652]*ل[\u064b-\u0652]*(?=[^\u064b-\u0652].)/ },
};

interface StrippedText {
  text: string;
  /** The word type that the removed words announce. */
  wordType: MarkedWordType;
}

/** Removes the article, pronoun or infinitive marker in front of a translation, if it has one. */
export function stripLeadingWords(text: string, language: Language): StrippedText | null {
  const normalizedText = normalizeText(text);
  for (const wordType of ['noun', 'verb'] as const) {
    const leadingWords = LEADING_WORDS[language]?.[wordType]?.exec(normalizedText)?.[0];
    if (leadingWords) {
      return { text: normalizedText.slice(leadingWords.length), wordType };
    }
  }
  return null;
}
