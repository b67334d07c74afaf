interface AdjectiveForms {
  stem: string;
  comparatives: string[];
  superlatives: string[];
}

type Comparison = Pick<AdjectiveForms, 'comparatives' | 'superlatives'>;

/** `comparatives superlatives`, with variants separated by `|`. Compounds inherit the entry. */
const IRREGULAR_COMPARISONS: Record<string, string> = {
  alt: 'älter ältest',
  arg: 'ärger ärgst',
  arm: 'ärmer ärmst',
  bang: 'banger|bänger bangst|bängst',
  blass: 'blasser|blässer blassest|blässest',
  dumm: 'dümmer dümmst',
  fromm: 'frommer|frömmer frommst|frömmst',
  gesund: 'gesünder|gesunder gesündest|gesundest',
  glatt: 'glatter|glätter glattest|glättest',
  grob: 'gröber gröbst',
  groß: 'größer größt',
  gut: 'besser best',
  hart: 'härter härtest',
  hoch: 'höher höchst',
  jung: 'jünger jüngst',
  kalt: 'kälter kältest',
  karg: 'karger|kärger kargst|kärgst',
  klug: 'klüger klügst',
  krank: 'kränker kränkst',
  krumm: 'krummer|krümmer krummst|krümmst',
  kurz: 'kürzer kürzest',
  lang: 'länger längst',
  nah: 'näher nächst',
  nahe: 'näher nächst',
  nass: 'nasser|nässer nassest|nässest',
  rot: 'röter|roter rötest|rotest',
  scharf: 'schärfer schärfst',
  schmal: 'schmaler|schmäler schmalst|schmälst',
  schwach: 'schwächer schwächst',
  schwarz: 'schwärzer schwärzest',
  stark: 'stärker stärkst',
  viel: 'mehr meist',
  warm: 'wärmer wärmst',
  wenig: 'weniger wenigst',
};

/** A shorter first part is no word: `karg` is not a compound of `arg`. */
const MIN_MODIFIER_LENGTH = 2;

/** Unstressed -el, and -er after a diphthong or in a loanword, lose their e before an ending. */
const ELIDED_VOWEL_PATTERN = /(?<=[bcdgkpt])(?<!fid)e(?=l$)|(?<=[ae]u|integ|makab|illust)e(?=r$)/;

/** Participles with an unstressed last syllable take -st although they end in a dental. */
const UNSTRESSED_SYLLABLE_PATTERNS = [
  /[aeiouäöü].*e[lr]?nd$/,
  /([dt]|[^aeiouäöülrhmn][mn]|ch[mn])et$/,
  /([aeiouäöü].*[^aeiouäöü]|[ae]u|ei)(el|er|ig|lich)t$/,
];

/** Last syllables that are spelled like unstressed ones but carry stress. */
const STRESSED_SYLLABLE_PATTERN = /(wert|alert|horrend|stupend|^(un)?stet)$/;

function proposeStem(lemma: string): string {
  return lemma.replace(/hoch$/, 'hoh').replace(/e$/, '').replace(ELIDED_VOWEL_PATTERN, '');
}

function findIrregularComparison(lemma: string): Comparison | null {
  for (const [head, forms] of Object.entries(IRREGULAR_COMPARISONS)) {
    const modifier = lemma.slice(0, -head.length);
    if (lemma === head || (lemma.endsWith(head) && modifier.length >= MIN_MODIFIER_LENGTH)) {
      const [comparatives = [], superlatives = []] = forms
        .split(' ')
        .map((variants) => variants.split('|').map((variant) => modifier + variant));
      return { comparatives, superlatives };
    }
  }
  return null;
}

function listSuperlativeEndings(lemma: string): string[] {
  if (/[aeiouyäöü].*isch$/.test(lemma) && !lemma.endsWith('frisch')) {
    return ['st'];
  }
  if (
    !STRESSED_SYLLABLE_PATTERN.test(lemma) &&
    UNSTRESSED_SYLLABLE_PATTERNS.some((pattern) => pattern.test(lemma))
  ) {
    return ['st'];
  }
  if (/([dtsßxz]|sch|sk)$/.test(lemma)) {
    return ['est'];
  }
  if (/eu$/.test(lemma)) {
    return ['est', 'st'];
  }
  return /(au|ei|[aeiouäöü]h)$/.test(lemma) ? ['st', 'est'] : ['st'];
}

/** Proposes the forms that `lemma` has if it is comparable. A review decides whether it is. */
export function proposeAdjectiveForms(lemma: string): AdjectiveForms {
  const stem = proposeStem(lemma);
  const superlativeBase = lemma.replace(/e$/, '');
  const regularComparison = {
    comparatives: [`${stem}er`],
    superlatives: listSuperlativeEndings(superlativeBase).map((ending) => superlativeBase + ending),
  };
  return { stem, ...(findIrregularComparison(lemma) ?? regularComparison) };
}
