import { ARTICLE_BY_GENDER, GENDERS, type Gender } from '@wortfarbe/german-grammar';

export interface Headword {
  lemma: string;
  genders: readonly Gender[];
  isPluralOnly?: boolean;
  isArticleless?: boolean;
}

interface Article {
  text: string;
  /** Null for the plural article, which has no colour. */
  gender: Gender | null;
}

export function listArticles({ genders, isPluralOnly, isArticleless }: Headword): Article[] {
  if (isArticleless) {
    return [];
  }
  if (isPluralOnly) {
    return [{ text: 'die', gender: null }];
  }
  return genders.map((gender) => ({ text: ARTICLE_BY_GENDER[gender], gender }));
}

/** Returns the headword as written: `der/das Joghurt`. */
export function formatHeadword(headword: Headword): string {
  const articles = listArticles(headword).map((article) => article.text);
  return `${articles.join('/')} ${headword.lemma}`.trim();
}

/** Returns the headword as spoken: `der Joghurt, das Joghurt`. */
export function formatSpokenHeadword(headword: Headword): string {
  const phrases = listArticles(headword).map((article) => `${article.text} ${headword.lemma}`);
  return phrases.length > 0 ? phrases.join(', ') : headword.lemma;
}

export function findGenderOfArticle(word: string): Gender | undefined {
  return GENDERS.find((gender) => ARTICLE_BY_GENDER[gender] === word);
}
