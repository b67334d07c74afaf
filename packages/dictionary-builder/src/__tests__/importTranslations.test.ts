import { parseWikdictEntry } from '../importers/sources/wikdict';
import { cleanTranslation } from '../importers/translations/cleanTranslation';
import {
  indexJmdict,
  selectJmdictTranslations,
} from '../importers/translations/jmdictTranslations';
import {
  findSynsets,
  parseWordnet,
  rankOmwTranslations,
} from '../importers/translations/omwTranslations';
import { markAmbiguousEntries, type TargetEntry } from '../importers/translations/targetEntries';
import {
  indexWikdict,
  selectWikdictTranslations,
} from '../importers/translations/wikdictTranslations';

const EMPTY_VOCABULARY = new Map<string, number>();

function createEntry(fields: Partial<TargetEntry> = {}): TargetEntry {
  return {
    id: 1,
    lemma: 'Kiefer',
    partOfSpeech: 'n',
    genders: ['f'],
    english: ['pine'],
    isNationality: false,
    isAmbiguous: false,
    ...fields,
  };
}

describe('cleanTranslation', () => {
  it('removes Russian stress marks', () => {
    expect(cleanTranslation('сосна́', 'ru', createEntry())).toBe('сосна');
  });

  it('rejects Uzbek in Cyrillic letters', () => {
    expect(cleanTranslation('қарағай', 'uz', createEntry())).toBeNull();
  });

  it('rejects a proper name for a common noun', () => {
    expect(
      cleanTranslation('Zoug', 'fr', createEntry({ lemma: 'Zug', english: ['train'] })),
    ).toBeNull();
  });

  it('writes a Russian nationality in lower case', () => {
    const entry = createEntry({ english: ['American woman'], isNationality: true });
    expect(cleanTranslation('Американка', 'ru', entry)).toBe('американка');
  });

  it('rejects a noun for a verb', () => {
    expect(cleanTranslation('मुस्कान', 'hi', createEntry({ partOfSpeech: 'v' }))).toBeNull();
  });
});

describe('markAmbiguousEntries', () => {
  it('marks only homographs that share a gender', () => {
    const entries = [createEntry(), createEntry(), createEntry({ genders: ['m'] })];
    expect(markAmbiguousEntries(entries).map(({ isAmbiguous }) => isAmbiguous)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('Open Multilingual Wordnet', () => {
  it('selects the synset that agrees with the English translation', () => {
    const german = parseWordnet('1-n\tdeu:lemma\tKiefer\n2-n\tdeu:lemma\tKiefer');
    const english = parseWordnet('1-n\teng:lemma\tjaw\n2-n\teng:lemma\tpine');
    expect(findSynsets(createEntry(), german, english)).toEqual(['2-n']);
  });

  it('drops a word that the vocabulary of the language lacks', () => {
    const spanish = parseWordnet('2-n\tspa:lemma\tpisha\n2-n\tspa:lemma\tpino');
    expect(
      rankOmwTranslations(createEntry(), ['2-n'], 'es', spanish, new Map([['pino', 4]])),
    ).toEqual(['pino']);
  });
});

describe('selectWikdictTranslations', () => {
  const index = indexWikdict(
    ['Kiefer <n, masc>\nmâchoire', 'Kiefer <n, fem>\npin', 'Bank <n, fem>\n1. banc\n2. banque'].map(
      parseWikdictEntry,
    ),
  );
  const bank = createEntry({ lemma: 'Bank', english: ['bank'] });

  it('separates homographs by gender', () => {
    expect(selectWikdictTranslations(createEntry(), 'fr', index, [], EMPTY_VOCABULARY)).toEqual([
      'pin',
    ]);
  });

  it('selects the confirmed sense', () => {
    expect(selectWikdictTranslations(bank, 'fr', index, ['banque'], EMPTY_VOCABULARY)).toEqual([
      'banque',
    ]);
  });

  it('returns nothing for several unconfirmed senses', () => {
    expect(selectWikdictTranslations(bank, 'fr', index, [], EMPTY_VOCABULARY)).toEqual([]);
  });
});

describe('selectJmdictTranslations', () => {
  const table = createEntry({ lemma: 'Tisch', genders: ['m'], english: ['table'] });

  it('ignores a gloss outside the first sense', () => {
    const index = indexJmdict([
      ' [ichi1] 案, あん\n(noun (common) (futsuumeishi))\n(1) (f) Idee, (2) (m) Tisch',
    ]);
    expect(selectJmdictTranslations(table, index, [], EMPTY_VOCABULARY)).toEqual([]);
  });

  it('prefers a word with a priority tag', () => {
    const index = indexJmdict([
      '卓子, たくし\n(noun (common) (futsuumeishi))\n(m) Tisch',
      ' [gai1] テーブル\n(noun (common) (futsuumeishi))\n(m) Tisch',
    ]);
    expect(selectJmdictTranslations(table, index, [], EMPTY_VOCABULARY)).toEqual(['テーブル']);
  });
});
