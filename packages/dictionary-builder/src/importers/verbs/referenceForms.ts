import { appendDentalEnding, getVerbStem } from '@wortfarbe/german-grammar';

import { normalizeVerbTerm } from './normalizeVerbTerm';
import { readDingVerbLines, readHunspellFlags, readMorphyVerbs } from './verbSources';
import type { MorphyVerb } from './verbSources';

export const COMPARED_PARTS = ['present', 'preterite', 'participle2'] as const;

/** Third-person forms with the particle attached (`aufsteht`, `aufstand`), and participles. */
export type PartForms = Record<(typeof COMPARED_PARTS)[number], string[]>;

/**
 * Returns the forms that a source gives for `infinitive`; an empty list means that it gives none.
 * A source that does not link forms to their verb can only confirm `contentForms`.
 */
export type FormLookup = (infinitive: string, contentForms: PartForms) => PartForms;

function attachMorphyParticle(tense: MorphyVerb['PRT']): string[] {
  const form = tense?.S?.[3];
  return form === undefined ? [] : [[form].flat().reverse().join('')];
}

export function createMorphyLookup(jsonPath: string): FormLookup {
  const verbs = new Map(Object.entries(readMorphyVerbs(jsonPath)));
  return (infinitive) => {
    const verb = verbs.get(infinitive);
    return {
      present: attachMorphyParticle(verb?.PRÄ),
      preterite: attachMorphyParticle(verb?.PRT),
      participle2: verb?.PA2 ?? [],
    };
  };
}

/** `er/sie steht auf` becomes `aufsteht`. */
function attachDingParticle(term: string): string {
  return term
    .replace(/^(ich|er|sie|es)(\/\S+)? /, '')
    .split(' ')
    .reverse()
    .join('');
}

/** A Ding line lists infinitives, present participles and past participles in parallel groups. */
export function createDingLookup(dingPath: string): FormLookup {
  const participlesByVerb = new Map<string, string[]>();
  const finiteFormsByVerb = new Map<string, string[]>();
  const appendForms = (formsByVerb: Map<string, string[]>, verb: string, forms: string[]) =>
    formsByVerb.set(verb, [...(formsByVerb.get(verb) ?? []), ...forms]);
  for (const line of readDingVerbLines(dingPath)) {
    const [infinitives = [], participles1 = [], participles2 = [], ...laterGroups] = line;
    const finiteForms = laterGroups.flat().map(({ text }) => attachDingParticle(text));
    infinitives.forEach(({ text }) => {
      const infinitive = normalizeVerbTerm(text)?.infinitive ?? '';
      const termIndex = participles1.findIndex((term) => term.text === `${infinitive}d`);
      const participle = participles2[termIndex]?.text ?? '';
      if (participles1.length === participles2.length && /^\p{Ll}+$/u.test(participle)) {
        appendForms(participlesByVerb, infinitive, [participle]);
      }
      appendForms(finiteFormsByVerb, infinitive, finiteForms);
    });
  }
  return (infinitive, contentForms) => {
    const isListed = (form: string) => finiteFormsByVerb.get(infinitive)?.includes(form);
    return {
      present: contentForms.present.filter(isListed),
      preterite: contentForms.preterite.filter(isListed),
      participle2: participlesByVerb.get(infinitive) ?? [],
    };
  };
}

/**
 * Hunspell's flags: X adds present endings, Y the weak preterite, O a weak participle without
 * ge-, Z the endings of a listed preterite, and A those of a listed participle.
 */
export function createHunspellLookup(dicPath: string): FormLookup {
  const flagsByWord = readHunspellFlags(dicPath);
  const hasFlag = (word: string, flag: string) => flagsByWord.get(word)?.includes(flag) ?? false;
  return (infinitive, contentForms) => {
    const weakForm = appendDentalEnding(getVerbStem(infinitive));
    const weakParticiples = [...weakForm].map(
      (_, index) => `${weakForm.slice(0, index)}ge${weakForm.slice(index)}`,
    );
    return {
      present: contentForms.present.filter((form) =>
        hasFlag(form === weakForm ? infinitive : form, 'X'),
      ),
      preterite: [
        ...(hasFlag(infinitive, 'Y') ? [`${weakForm}e`] : []),
        ...contentForms.preterite.filter((form) => hasFlag(form, 'Z')),
      ],
      participle2: [
        ...(hasFlag(infinitive, 'O') ? [weakForm] : []),
        ...[...contentForms.participle2, ...weakParticiples].filter((form) => hasFlag(form, 'A')),
      ],
    };
  };
}
