// Rewrites translations/imported for the entries that have no row in translations/core.
// An imported row whose origin includes `model` was corrected here and is kept.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  CONTENT_DIRECTORY,
  listTsvFiles,
  readTsvRecords,
  writeTsvShards,
  type TsvRecord,
} from '../../content/tsv';
import { readFrequencies } from '../sources/frequencies';
import { readDictdEntries, readWikdict } from '../sources/wikdict';
import type { ImportedLanguage } from './cleanTranslation';
import { indexJmdict } from './jmdictTranslations';
import { findSynsets, readWordnet, type Wordnet } from './omwTranslations';
import { readTargetEntries, type TargetEntry } from './targetEntries';
import { translateEntry, type LanguageSources } from './translateEntry';
import { indexWikdict } from './wikdictTranslations';

/** The code of each language in the sources' file names, in column order. */
const SOURCE_CODES: [ImportedLanguage, string][] = [
  ['fr', 'fra'],
  ['es', 'spa'],
  ['ar', 'arb'],
  ['tr', 'tur'],
  ['hi', 'hin'],
  ['uk', 'ukr'],
  ['pl', 'pol'],
  ['ro', 'ron'],
  ['it', 'ita'],
  ['pt', 'por'],
  ['ru', 'rus'],
  ['zh', 'cmn'],
  ['fa', 'fas'],
  ['ja', 'jpn'],
  ['uz', 'uzb'],
];
const WIKDICT_LANGUAGES: ImportedLanguage[] = ['fr', 'es', 'pl', 'ru'];
const COLUMNS = ['id', 'lemma', 'de', ...SOURCE_CODES.map(([language]) => language), 'origin'];

const pathOption = { type: 'string' } as const;
const argumentsSchema = z.object({ dictd: z.string(), omw: z.string(), vocabularies: z.string() });

type SourceDirectories = z.infer<typeof argumentsSchema>;

function readOmwLanguage({ omw }: SourceDirectories, code: string): Wordnet {
  return readWordnet(path.join(omw, `wn-wikt-${code}.tab`));
}

function readLanguageSources(directories: SourceDirectories): LanguageSources[] {
  const { dictd, vocabularies } = directories;
  return SOURCE_CODES.map(([language, code]) => ({
    language,
    wordnet: readOmwLanguage(directories, code),
    // wordfreq has no Uzbek list.
    vocabulary:
      language === 'uz' ? null : readFrequencies(path.join(vocabularies, `${language}.tsv`)),
    wikdict: WIKDICT_LANGUAGES.includes(language)
      ? indexWikdict(readWikdict(path.join(dictd, `freedict-deu-${code}.dict.dz`)))
      : null,
    jmdict:
      language === 'ja'
        ? indexJmdict(readDictdEntries(path.join(dictd, 'freedict-jpn-deu.dict.dz')))
        : null,
  }));
}

function createRecord(
  entry: TargetEntry,
  synsets: readonly string[],
  languageSources: readonly LanguageSources[],
): TsvRecord {
  const record: TsvRecord = { id: String(entry.id), lemma: entry.lemma };
  const origins = new Set<string>();
  for (const sources of languageSources) {
    const translation = translateEntry(entry, synsets, sources);
    if (translation) {
      record[sources.language] = translation.words.join('|');
      origins.add(translation.origin);
    }
  }
  return { ...record, origin: [...origins].sort().join('|') };
}

function readRecords(directory: string): TsvRecord[] {
  return listTsvFiles(directory)
    .flatMap(readTsvRecords)
    .map(({ row }) => row);
}

function importTranslations(directories: SourceDirectories): void {
  const outputDirectory = path.join(CONTENT_DIRECTORY, 'translations/imported');
  const coreRecords = readRecords(path.join(CONTENT_DIRECTORY, 'translations/core'));
  const correctedRecords = readRecords(outputDirectory).filter(({ origin }) =>
    origin?.split('|').includes('model'),
  );
  const writtenIds = new Set([...coreRecords, ...correctedRecords].map(({ id }) => Number(id)));
  const german = readOmwLanguage(directories, 'deu');
  const english = readOmwLanguage(directories, 'eng');
  const languageSources = readLanguageSources(directories);
  const records = readTargetEntries(CONTENT_DIRECTORY)
    .filter(({ id }) => !writtenIds.has(id))
    .map((entry) => createRecord(entry, findSynsets(entry, german, english), languageSources))
    .filter(({ origin }) => origin !== '');

  listTsvFiles(outputDirectory).forEach((filePath) => rmSync(filePath));
  writeTsvShards(outputDirectory, COLUMNS, [...correctedRecords, ...records]);
  console.log(`Imported translations for ${records.length} entries.`);
}

const { values } = parseArgs({
  options: { dictd: pathOption, omw: pathOption, vocabularies: pathOption },
});
importTranslations(argumentsSchema.parse(values));
