import { expect, type Locator, type Page } from '@playwright/test';
import {
  listCategories,
  loadQuizNouns,
  searchEntries,
  type Database,
  type Language,
} from '@wortfarbe/dictionary';
import { openBuiltDictionary } from '@wortfarbe/dictionary-builder';
import { ARTICLE_BY_GENDER, GENDERS, type Gender } from '@wortfarbe/german-grammar';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';

type TabName = 'search' | 'favourites' | 'quiz' | 'settings';

let dictionary: Database | undefined;

/** Drives the preview as a learner would, in the interface language `language`. */
export class AppPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  async open(): Promise<void> {
    await this.page.goto('/');
    await expect(this.page.getByRole('searchbox')).toBeVisible();
  }

  /** A string `name` matches the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
  }

  /** Matches a row by the start of its label: `der Apfel`, `gehen`, `App language`. */
  getRow(labelStart: string): Locator {
    const escapedStart = labelStart.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.getButton(new RegExp(`^${escapedStart}, `)).first();
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tabName}`) }).click();
  }

  async goBack(): Promise<void> {
    await this.getButton(this.t('common.back')).click();
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox').filter({ visible: true }).fill(query);
  }

  /** `headword` includes a noun's article. */
  async openEntry(headword: string, query = headword): Promise<void> {
    await this.search(query);
    await this.getRow(headword).click();
  }

  /** Stars each headword from Search, and returns to Search. */
  async starEntries(headwords: string[]): Promise<void> {
    for (const headword of headwords) {
      const word = headword.replace(/^(der|die|das)\S* /, '');
      await this.openEntry(headword);
      await this.getButton(this.t('common.addFavourite', { word })).click();
      await expect(this.getButton(this.t('common.removeFavourite', { word }))).toBeVisible();
      await this.goBack();
    }
  }

  async startQuiz(): Promise<void> {
    await this.openTab('quiz');
    await this.getButton(this.t('quiz.setup.start')).click();
  }

  /** Answers question number `position`, counted from 1, once it is on screen. */
  async answerQuestion(position: number, total: number, isCorrect: boolean): Promise<void> {
    await expect(
      this.page.getByRole('progressbar', { name: this.t('quiz.progress', { position, total }) }),
    ).toBeVisible();
    const genders = await this.findAskedGenders();
    const gender = GENDERS.find((candidate) => genders.includes(candidate) === isCorrect) ?? 'm';
    await this.getButton(ARTICLE_BY_GENDER[gender]).click();
  }

  /** Answers a whole quiz, the first `correctCount` questions correctly, and waits for Results. */
  async playQuiz(correctCount: number, total = 10): Promise<void> {
    for (let position = 1; position <= total; position += 1) {
      await this.answerQuestion(position, total, position <= correctCount);
    }
    await expect(this.getButton(this.t('quiz.results.newQuiz'))).toBeVisible();
  }

  async getCategoryName(slug: string): Promise<string> {
    dictionary ??= openBuiltDictionary();
    const categories = await listCategories(dictionary, this.language);
    return categories.find((category) => category.slug === slug)?.name.text ?? slug;
  }

  private async findAskedGenders(): Promise<Gender[]> {
    const heading = this.page.getByRole('heading').filter({ visible: true });
    const lemma = (await heading.getAttribute('aria-label')) ?? '';
    const cardText = await heading.locator('..').innerText();
    dictionary ??= openBuiltDictionary();
    const translationLanguage = this.language === 'de' ? 'en' : this.language;
    const { results } = await searchEntries(dictionary, {
      query: lemma,
      language: 'de',
      translationLanguage,
      filters: { wordType: 'noun' },
    });
    const homonymIds = results.filter((result) => result.lemma === lemma).map(({ id }) => id);
    const homonyms = await loadQuizNouns(dictionary, homonymIds, {
      translationLanguage,
      interfaceLanguage: this.language,
    });
    const cardLines = cardText.replace(/[\u2066-\u2069]/g, '').split('\n');
    const noun = homonyms.find(({ translation }) => cardLines.includes(translation.text));
    if (!noun) {
      throw new Error(
        `no noun with lemma "${lemma}" has a translation in ${JSON.stringify(cardLines)}`,
      );
    }
    return noun.genders;
  }
}
