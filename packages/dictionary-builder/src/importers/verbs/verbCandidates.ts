import { getAttachedParticle } from '@wortfarbe/german-grammar';

import type { VerbSource } from '../../content/verbRows';
import { getZipf } from '../sources/frequencies';
import type { Frequencies } from '../sources/frequencies';
import { normalizeVerbTerm } from './normalizeVerbTerm';
import type { VerbTerm } from './normalizeVerbTerm';
import { proposeNotation } from './proposeNotation';
import { parseVerbNotation } from './verbNotation';
import type { VerbStructure } from './verbNotation';
import type { Attestation } from './verbSources';

interface AttestedVerb extends VerbTerm {
  lemma: string;
  sources: Set<VerbSource>;
  ipa: string | null;
}

interface VerbCandidate extends AttestedVerb {
  /** Without the reflexive pronoun. */
  notation: string;
  zipf: number;
}

/** Zipf offsets from the frequency of one form of the infinitive. */
const ALL_FORMS_OFFSET = 0.4;
const REFLEXIVE_OFFSET = -0.3;
const PHRASE_OFFSET = -2;

function groupAttestations(attestations: Attestation[]): Map<string, AttestedVerb> {
  const verbs = new Map<string, AttestedVerb>();
  const addVerb = (term: VerbTerm, source: VerbSource, ipa: string | null) => {
    const { isReflexive, complement, infinitive } = term;
    const lemma = [isReflexive && 'sich', complement, infinitive].filter(Boolean).join(' ');
    const verb = verbs.get(lemma) ?? { ...term, lemma, sources: new Set(), ipa: null };
    verb.sources.add(source);
    verb.ipa ??= ipa;
    verbs.set(lemma, verb);
  };
  for (const { term: text, source, ipa = null } of attestations) {
    const term = normalizeVerbTerm(text);
    if (term) {
      addVerb(term, source, ipa);
      addVerb({ ...term, complement: null, isReflexive: false }, source, null);
    }
  }
  return verbs;
}

/** True for the old or Swiss spelling of a better attested verb: mißlingen, verheissen. */
function isSpellingVariant(verb: AttestedVerb, verbs: Map<string, AttestedVerb>): boolean {
  const { infinitive } = verb;
  const countSources = (lemma: string) => verbs.get(lemma)?.sources.size ?? 0;
  return (
    infinitive.includes('miß') ||
    [infinitive.replace('ß', 'ss'), infinitive.replace('ss', 'ß')].some(
      (spelling) => countSources(spelling) > countSources(infinitive),
    )
  );
}

/** The forms that end like an infinitive: aufgestanden, aufzustehen, aufstanden. */
function listLookalikeForms(structure: VerbStructure): string[] {
  const forms = [
    ...structure.participle2,
    ...structure.preterite.map((form) => form.replace(/e?$/, 'en')),
    ...(structure.particle ? [`zu${structure.baseInfinitive}`] : []),
  ];
  return forms
    .filter((form) => form !== structure.baseInfinitive)
    .map((form) => getAttachedParticle(structure) + form);
}

/** The median of three forms, so that one homograph (einen, weiß) does not inflate the result. */
function estimateZipf(verb: AttestedVerb, structure: VerbStructure, frequencies: Frequencies) {
  const [, medianZipf = 0] = [
    structure.baseInfinitive,
    structure.present[0],
    structure.participle2[0],
  ]
    .map((form) => getZipf(frequencies, getAttachedParticle(structure) + form))
    .sort((left, right) => left - right);
  if (medianZipf === 0) {
    return 0;
  }
  const complementZipfs = verb.complement?.split(' ').map((word) => getZipf(frequencies, word));
  const zipf = complementZipfs
    ? Math.min(medianZipf, ...complementZipfs) + PHRASE_OFFSET
    : medianZipf + ALL_FORMS_OFFSET + (verb.isReflexive ? REFLEXIVE_OFFSET : 0);
  return Math.max(zipf, 0);
}

/** Merges `attestations` by lemma and proposes each verb's structure and frequency. */
export function collectVerbCandidates(
  attestations: Attestation[],
  frequencies: Frequencies,
): VerbCandidate[] {
  const verbs = groupAttestations(attestations);
  const countSources = (lemma: string) => verbs.get(lemma)?.sources.size ?? 0;
  const confirmedInfinitives = new Set([...verbs.keys()].filter((key) => countSources(key) > 1));
  const inflectedForms = new Set<string>();
  const candidates = [...verbs.values()]
    .filter((verb) => !isSpellingVariant(verb, verbs))
    .map((verb) => {
      const stressedIpa = verbs.get(verb.infinitive)?.ipa;
      const verbNotation = proposeNotation(verb.infinitive, confirmedInfinitives, stressedIpa);
      const structure = parseVerbNotation(verbNotation);
      listLookalikeForms(structure).forEach((form) => inflectedForms.add(form));
      const notation = verb.complement ? `${verb.complement} ${verbNotation}` : verbNotation;
      return { ...verb, notation, zipf: estimateZipf(verb, structure, frequencies) };
    });
  return candidates.filter(({ infinitive }) => {
    const verb = verbs.get(infinitive);
    return !inflectedForms.has(infinitive) || verb?.sources.has('morphy') || Boolean(verb?.ipa);
  });
}
