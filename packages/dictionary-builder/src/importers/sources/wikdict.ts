import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Gender } from '@wortfarbe/german-grammar';

export interface WikdictEntry {
  headword: string;
  ipa: string | null;
  /** The source's tag, such as `n`, `v`, `adj` or `adv`. */
  partOfSpeech: string | null;
  gender: Gender | null;
  /** One list of translations per sense, in source order. */
  translations: string[][];
  definitions: string[];
}

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const GENDER_BY_TAG: Record<string, Gender> = { masc: 'm', fem: 'f', neut: 'n' };
const HEADLINE_PATTERN = /^(.*?)(?: \/([^/]+)\/(?: \/[^/]+\/)*)?(?: <([^>]*)>)?$/;
/** WikDict fills gaps with eSpeak output, which has these symbols and stress after the onset. */
const SYNTHETIC_IPA_PATTERN = /[bdfɡhjklmnprstvzʃçxŋ][ˈˌ][aeiouyɛɪɔʊøœɑʏ]|[ɾɜ]|ɑ(?!\u0303)/u;
const DEFINITION_NUMBER_PATTERN = /(^| )\d+\.$/;

function decodeDictdNumber(digits: string): number {
  return [...digits].reduce((value, digit) => value * 64 + BASE64_DIGITS.indexOf(digit), 0);
}

export function parseWikdictEntry(text: string): WikdictEntry {
  const [headline = '', ...lines] = text.trimEnd().split('\n');
  const [, headword = '', ipa, tags] = HEADLINE_PATTERN.exec(headline) ?? [];
  const [partOfSpeech, genderTag = ''] = tags?.split(', ') ?? [];
  const translations: string[][] = [];
  const definitions: string[] = [];
  lines.forEach((line, lineIndex) => {
    const sensePrefix = `${translations.length + 1}. `;
    const content = line.replace(DEFINITION_NUMBER_PATTERN, '');
    if (content.startsWith(sensePrefix)) {
      translations.push(content.slice(sensePrefix.length).split(', '));
    } else if (lineIndex === 0) {
      translations.push(content.split(', '));
    } else if (content !== '') {
      definitions.push(content);
    }
  });
  return {
    headword,
    ipa: ipa === undefined || SYNTHETIC_IPA_PATTERN.test(ipa) ? null : ipa,
    partOfSpeech: partOfSpeech ?? null,
    gender: GENDER_BY_TAG[genderTag] ?? null,
    translations,
    definitions,
  };
}

/** Returns the text of each entry of a `.dict.dz` file, located by the `.index` file beside it. */
export function readDictdEntries(dictzPath: string): string[] {
  const data = gunzipSync(readFileSync(dictzPath));
  const index = readFileSync(dictzPath.replace(/\.dict\.dz$/, '.index'), 'utf8');
  const lengthByOffset = new Map<number, number>();
  for (const line of index.trimEnd().split('\n')) {
    const [key = '', offset = '', length = ''] = line.split('\t');
    if (!key.startsWith('00database')) {
      lengthByOffset.set(decodeDictdNumber(offset), decodeDictdNumber(length));
    }
  }
  return [...lengthByOffset]
    .sort(([leftOffset], [rightOffset]) => leftOffset - rightOffset)
    .map(([offset, length]) => data.toString('utf8', offset, offset + length).normalize('NFC'));
}

export function readWikdict(dictzPath: string): WikdictEntry[] {
  return readDictdEntries(dictzPath).map(parseWikdictEntry);
}
