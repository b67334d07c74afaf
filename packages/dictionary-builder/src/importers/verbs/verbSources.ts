import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { VerbSource } from '../../content/verbRows';
import { readDingLines } from '../sources/ding';
import type { DingLine } from '../sources/ding';
import { readDictdEntries, readWikdict } from '../sources/wikdict';

/** A term that `source` lists as a verb, before it is normalised. */
export interface Attestation {
  term: string;
  source: VerbSource;
  ipa?: string | null;
}

const WIKDICT_TARGET_LANGUAGES = ['fra', 'spa', 'pol', 'rus', 'swe', 'bul', 'ell', 'fin', 'ind'];
const WIKDICT_SOURCE_LANGUAGES = ['fra', 'pol', 'swe', 'fin'];
const MIN_VERB_SHARE_OF_SYNONYMS = 0.6;

function readLines(filePath: string, encoding: BufferEncoding = 'utf8'): string[] {
  return readFileSync(filePath, encoding).split('\n');
}

export function readWikdictVerbs(dictdDirectory: string): Attestation[] {
  const readVerbEntries = (languagePair: string) =>
    readWikdict(path.join(dictdDirectory, `freedict-${languagePair}.dict.dz`)).filter(
      (entry) => entry.partOfSpeech === 'v',
    );
  const headwords = WIKDICT_TARGET_LANGUAGES.flatMap((language) =>
    readVerbEntries(`deu-${language}`),
  ).map(({ headword, ipa }) => ({ term: headword, ipa }));
  const translations = WIKDICT_SOURCE_LANGUAGES.flatMap((language) =>
    readVerbEntries(`${language}-deu`),
  ).flatMap((entry) => entry.translations.flat().map((term) => ({ term })));
  return [...headwords, ...translations].map((verb) => ({ ...verb, source: 'wikdict' }));
}

export function readJmdictVerbs(dictdDirectory: string): Attestation[] {
  return readDictdEntries(path.join(dictdDirectory, 'freedict-jpn-deu.dict.dz'))
    .filter((entry) => /(Godan|Ichidan|suru) verb|verb suru/.test(entry))
    .flatMap((entry) => entry.split('\n').slice(1))
    .filter((line) => !line.includes('Note:'))
    .flatMap((line) => line.replace(/\([^)]*\)/g, '').split(','))
    .map((term) => ({ term, source: 'jmdict' }));
}

export function readOmwVerbs(tabPath: string): Attestation[] {
  return readLines(tabPath)
    .map((line) => line.split('\t'))
    .filter(([synset, field]) => synset?.endsWith('-v') && field === 'deu:lemma')
    .map(([, , term = '']) => ({ term, source: 'omw' }));
}

/** A separable verb's finite form is a pair of verb and particle. */
const morphyFormSchema = z.union([z.string(), z.array(z.string())]);
const morphyTenseSchema = z.object({ S: z.object({ 3: morphyFormSchema.optional() }).optional() });
const morphyVerbSchema = z.object({
  PRÄ: morphyTenseSchema.optional(),
  PRT: morphyTenseSchema.optional(),
  PA2: z.array(z.string()).optional(),
});
export type MorphyVerb = z.infer<typeof morphyVerbSchema>;

export function readMorphyVerbs(jsonPath: string): Record<string, MorphyVerb> {
  return z.record(z.string(), morphyVerbSchema).parse(JSON.parse(readFileSync(jsonPath, 'utf8')));
}

/** Returns the affix flags of every word of a hunspell `.dic` file, which is ISO 8859-1. */
export function readHunspellFlags(dicPath: string): Map<string, string> {
  const flagsByWord = new Map<string, string>();
  for (const line of readLines(dicPath, 'latin1')) {
    const [word = '', flags = ''] = line.trim().split('/');
    flagsByWord.set(word, (flagsByWord.get(word) ?? '') + flags);
  }
  return flagsByWord;
}

/** The flags I and X add the endings of the present tense. */
export function readHunspellVerbs(dicPath: string): Attestation[] {
  return [...readHunspellFlags(dicPath)]
    .filter(([, flags]) => /[IX]/.test(flags))
    .map(([term]) => ({ term, source: 'hunspell' }));
}

/** A tag such as `vt` marks the first group of a verb's line. Later groups hold forms and phrases. */
export function readDingVerbLines(dingPath: string): DingLine[] {
  return readDingLines(dingPath).filter(([firstGroup = []]) =>
    firstGroup.some(({ tags }) => tags.some((tag) => /^v[irt]?$/.test(tag))),
  );
}

export function readDingVerbs(dingPath: string): Attestation[] {
  return readDingVerbLines(dingPath)
    .flatMap(([firstGroup = [], ...laterGroups]) => [
      ...firstGroup,
      ...laterGroups.flat().filter(({ text }) => /^(sich|jd[mn]\.|etw\.) /.test(text)),
    ])
    .map(({ text }) => ({ term: text, source: 'ding' }));
}

/** OpenThesaurus has no word types: a synonym set counts if most terms end in a known verb. */
export function readThesaurusVerbs(textPath: string, knownVerbs: Set<string>): Attestation[] {
  const getLastWord = (term: string) => term.split(' ').at(-1) ?? '';
  const isVerbSet = (terms: string[]) =>
    terms.some((term) => knownVerbs.has(getLastWord(term))) &&
    terms.filter((term) => /^\p{Ll}+n$/u.test(getLastWord(term))).length >=
      MIN_VERB_SHARE_OF_SYNONYMS * terms.length;
  return readLines(textPath)
    .map((line) => line.replaceAll('(sich)', 'sich').split(';'))
    .map((terms) => terms.map((term) => term.replace(/ \([^)]*\)$/, '')))
    .filter(isVerbSet)
    .flatMap((terms) => terms.map((term) => ({ term, source: 'openthesaurus' })));
}
