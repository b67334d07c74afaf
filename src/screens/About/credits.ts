export interface Credit {
  name: string;
  licence: string;
  url: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: 'Wiktionary',
    licence: 'Wiktionary contributors · CC BY-SA 4.0',
    url: 'https://de.wiktionary.org',
  },
  {
    name: 'WikDict, FreeDict',
    licence: 'Karl Bartel, DBnary · CC BY-SA 3.0',
    url: 'https://www.wikdict.com',
  },
  {
    name: 'german-nouns',
    licence: 'Gregor Weichbrodt · CC BY-SA 4.0',
    url: 'https://github.com/gambolputty/german-nouns',
  },
  {
    name: 'Morphy',
    licence: 'Wolfgang Lezius, LanguageTool · CC BY-SA 4.0',
    url: 'https://github.com/languagetool-org/german-pos-dict',
  },
  {
    name: 'Extended Open Multilingual Wordnet',
    licence: 'Francis Bond, Ryan Foster · CC BY-SA 3.0',
    url: 'https://omwn.org',
  },
  { name: 'JMdict', licence: 'EDRDG · CC BY-SA 3.0', url: 'https://www.edrdg.org' },
  {
    name: 'wordfreq',
    licence: 'Robyn Speer · CC BY-SA 4.0',
    url: 'https://github.com/rspeer/wordfreq',
  },
  {
    name: 'spaCy lookups data',
    licence: 'Explosion · MIT',
    url: 'https://github.com/explosion/spacy-lookups-data',
  },
  {
    name: 'CC BY-SA 4.0',
    licence: 'Creative Commons',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
];

export const FONT_CREDITS: Credit[] = [
  {
    name: 'Literata',
    licence: 'TypeTogether · SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/literata',
  },
  {
    name: 'Inter',
    licence: 'Rasmus Andersson · SIL Open Font License 1.1',
    url: 'https://rsms.me/inter/',
  },
  { name: 'Lucide', licence: 'Lucide contributors · ISC', url: 'https://lucide.dev' },
];
