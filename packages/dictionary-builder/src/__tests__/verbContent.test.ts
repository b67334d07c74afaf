import path from 'node:path';

import { conjugateVerb } from '@wortfarbe/german-grammar';

import { CONTENT_DIRECTORY, readTsvDirectory } from '../content/tsv';
import { verbRowSchema } from '../content/verbRows';

const verbs = readTsvDirectory(path.join(CONTENT_DIRECTORY, 'verbs'), verbRowSchema).map(
  ({ row }) => row,
);

/** Returns the preferred variant of `formKey` for each entry with this lemma. */
function listPreferredForms(lemma: string, formKey: string): (string | undefined)[] {
  return verbs
    .filter((verb) => verb.lemma === lemma)
    .map((verb) => conjugateVerb(verb.grammar)[formKey]?.[0]);
}

describe('verb content', () => {
  it.each([
    ['gehen', 'perfect.ich', 'ich bin gegangen'],
    ['gehen', 'future2.wir', 'wir werden gegangen sein'],
    ['gehen', 'infinitive2', 'gegangen sein'],
    ['sein', 'subjunctive1.er', 'er sei'],
    ['sein', 'imperative.Sie', 'seien Sie'],
    ['müssen', 'present.er', 'er muss'],
    ['wissen', 'preterite.ich', 'ich wusste'],
    ['lesen', 'imperative.du', 'lies'],
    ['fahren', 'present.du', 'du fährst'],
    ['arbeiten', 'preterite.du', 'du arbeitetest'],
    ['heißen', 'present.du', 'du heißt'],
    ['sammeln', 'present.wir', 'wir sammeln'],
    ['studieren', 'participle2', 'studiert'],
    ['analysieren', 'present.ich', 'ich analysiere'],
    ['aufstehen', 'present.ich', 'ich stehe auf'],
    ['aufstehen', 'pluperfect.er', 'er war aufgestanden'],
    ['aufstehen', 'zuInfinitive', 'aufzustehen'],
    ['kennenlernen', 'present.ich', 'ich lerne kennen'],
    ['wiederholen', 'present.er', 'er wiederholt'],
    ['vorbereiten', 'participle2', 'vorbereitet'],
    ['bekommen', 'perfect.ich', 'ich habe bekommen'],
    ['umziehen', 'perfect.ich', 'ich bin umgezogen'],
    ['umfahren', 'participle2', 'umgefahren'],
    ['umfahren', 'participle2', 'umfahren'],
    ['hängen', 'preterite.er', 'er hing'],
    ['hängen', 'preterite.er', 'er hängte'],
    ['beantragen', 'preterite.er', 'er beantragte'],
    ['sich beeilen', 'perfect.du', 'du hast dich beeilt'],
    ['kommen', 'subjunctive2.ich', 'ich käme'],
    ['begleiten', 'participle2', 'begleitet'],
    ['regnen', 'perfect.er', 'es hat geregnet'],
    ['sich merken', 'present.ich', 'ich merke mir'],
  ])('gives %s the %s "%s"', (lemma, formKey, expectedForm) => {
    expect(listPreferredForms(lemma, formKey)).toContain(expectedForm);
  });

  it('has more than 19,900 entries', () => {
    expect(verbs.length).toBeGreaterThan(19_900);
  });

  it('has at least 16,000 different single-word infinitives', () => {
    const infinitives = new Set(
      verbs.map(({ lemma }) => lemma).filter((lemma) => !lemma.includes(' ')),
    );

    expect(infinitives.size).toBeGreaterThanOrEqual(16_000);
  });

  it('repeats a lemma only with different grammar', () => {
    const keys = verbs.map(({ lemma, grammar }) =>
      [
        lemma,
        grammar.particle,
        grammar.preterite,
        grammar.participle2,
        grammar.reflexiveCase,
        grammar.auxiliaries,
      ].join(),
    );

    expect(keys.length - new Set(keys).size).toBe(0);
  });
});
