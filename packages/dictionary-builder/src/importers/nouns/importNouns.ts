// Writes noun candidates for review, most useful first. Lemmas that content/nouns has are skipped.
import path from 'node:path';

import { nounRowSchema } from '../../content/nounRows';
import { CONTENT_DIRECTORY, readTsvDirectory, writeTsvFile } from '../../content/tsv';
import { listWikdictNouns, readNounSources, type NounSources } from './nounSources';
import { listPrincipalParts, type SourcedParts } from './principalParts';
import { parseRequiredOptions } from '../parseRequiredOptions';
import { estimateZipf, isCommonNoun, scoreUsefulness } from './usefulness';

const CANDIDATE_COLUMNS = [
  'lemma',
  'score',
  'is_common_noun',
  'zipf',
  'ipa',
  'origin',
  'genders',
  'genitives',
  'plurals',
  'declension',
  'sense_hint',
];

const OPTION_NAMES = ['wiktionary', 'wikdict', 'morphy', 'ding', 'frequencies', 'output'] as const;

function createCandidate(sources: NounSources, { parts, origin }: SourcedParts) {
  const entries = listWikdictNouns(sources, parts.lemma);
  const sameGenderEntry = entries.find((entry) => entry.gender === parts.genders[0]);
  const ipaEntry = sameGenderEntry ?? entries[0];
  return {
    lemma: parts.lemma,
    score: scoreUsefulness(sources, parts).toFixed(2),
    is_common_noun: isCommonNoun(sources, parts) ? 'yes' : '',
    zipf: estimateZipf(sources, parts).toFixed(2),
    ipa: ipaEntry?.ipa ?? '',
    origin: ipaEntry ? `${origin}|wikdict` : origin,
    genders: parts.genders.join('|'),
    genitives: parts.genitives.join('|'),
    plurals: parts.plurals.join('|'),
    declension: parts.declension,
    sense_hint: sameGenderEntry?.definitions[0]?.replace(/\s+/g, ' ').trim() ?? '',
  };
}

function importNouns(): void {
  const paths = parseRequiredOptions(OPTION_NAMES);
  const sources = readNounSources(paths);
  const contentRows = readTsvDirectory(path.join(CONTENT_DIRECTORY, 'nouns'), nounRowSchema);
  const contentLemmas = new Set(contentRows.map(({ row }) => row.lemma));
  const lemmas = new Set([
    ...sources.wiktionary.keys(),
    ...sources.wikdict.keys(),
    ...sources.morphy.keys(),
    ...sources.frequencies.keys(),
  ]);
  const candidates = [...lemmas]
    .filter((lemma) => /^\p{Lu}\S+$/u.test(lemma) && !contentLemmas.has(lemma))
    .map((lemma) =>
      listPrincipalParts(sources, lemma).map((parts) => createCandidate(sources, parts)),
    )
    .sort(([left], [right]) => Number(right?.score ?? 0) - Number(left?.score ?? 0))
    .flat();
  writeTsvFile(paths.output, CANDIDATE_COLUMNS, candidates);
}

importNouns();
