import type { Scenes } from '../scene';

type EntryScenes = Record<string, [headword: string, query?: string]>;

const NOUNS: EntryScenes = {
  'entry-noun': ['der Apfel'],
  'entry-noun-long': ['die Geschwindigkeitsbegrenzung'],
  'entry-noun-adjectival': ['der Beamte'],
  'entry-noun-plural-only': ['die Eltern'],
  'entry-noun-two-genders': ['der/das Joghurt', 'Joghurt'],
};

const PRONOUNS: EntryScenes = {
  'entry-pronoun-personal': ['er', 'ihm'],
  'entry-pronoun-possessive': ['unser', 'unserem'],
  'entry-pronoun-demonstrative': ['dieser', 'diesem'],
  'entry-pronoun-widest': ['was für ein', 'was für welchen'],
  'entry-pronoun-invariable': ['nichts'],
  'entry-article': ['kein'],
  'entry-question': ['worauf'],
};

const OTHER_WORD_TYPES: EntryScenes = {
  'entry-verb-two-auxiliaries': ['fahren'],
  'entry-verb-searched-form': ['gehen', 'ist gegangen'],
  'entry-verb-long': ['auseinandersetzen'],
  'entry-adjective': ['stolz'],
  'entry-adjective-searched-form': ['schön', 'schönerem'],
  'entry-adverb': ['gern'],
  'entry-preposition': ['auf'],
  'entry-conjunction': ['weil'],
  'entry-particle': ['ja'],
  'entry-interjection': ['tschüss'],
  'entry-number': ['dritte'],
};

function createScene(entryScenes: EntryScenes): Scenes[string] {
  return async ({ app, capture }) => {
    for (const [name, [headword, query]] of Object.entries(entryScenes)) {
      await app.openEntry(headword, query);
      await capture(name);
      await app.goBack();
    }
  };
}

export const entryScenes: Scenes = {
  'entry-nouns': createScene(NOUNS),
  'entry-pronouns': createScene(PRONOUNS),
  'entry-other-word-types': createScene(OTHER_WORD_TYPES),

  async 'entry-verb'({ app, capture }) {
    await app.openEntry('aufstehen');
    await capture('entry-verb');
    await app.page.getByRole('radio', { name: app.t('entry.verb.more') }).click();
    await capture('entry-verb-participles');
    await app.getButton(app.t('entry.translations.showAll', { total: 17 })).click();
    await capture('entry-translations');
  },

  async 'pronoun-overview'({ app, capture }) {
    await app.openEntry('ich');
    await app.getButton(app.t('entry.pronoun.overviewLink')).click();
    await capture('pronoun-overview');
    await app
      .getButton(/: dir$/)
      .first()
      .click();
    await capture('pronoun-overview-selected');
  },
};
