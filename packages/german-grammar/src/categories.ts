export const GENDERS = ['m', 'f', 'n'] as const;
export type Gender = (typeof GENDERS)[number];

export const CASES = ['nominative', 'accusative', 'dative', 'genitive'] as const;
export type GrammaticalCase = (typeof CASES)[number];

export const COLUMNS = ['masculine', 'feminine', 'neuter', 'plural'] as const;
export type Column = (typeof COLUMNS)[number];

export const ARTICLE_BY_GENDER = { m: 'der', f: 'die', n: 'das' } as const;

/** Variants by form key, preferred first. A form that does not exist has no key. */
export type Forms = Record<string, string[]>;
