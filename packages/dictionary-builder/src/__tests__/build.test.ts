import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { findChangedIds, releaseIds } from '../content/releasedIds';
import { ensureDictionaryBuilt } from '../ensureDictionaryBuilt';
import { createTemporaryProject, type TemporaryProject } from './temporaryProject';

let project: TemporaryProject;
beforeEach(() => {
  project = createTemporaryProject();
});
afterEach(() => project.remove());

describe('ensureDictionaryBuilt', () => {
  it('writes a manifest with the name and size of the file', () => {
    const { fileName, filePath } = ensureDictionaryBuilt(project);
    const manifest = fs.readFileSync(path.join(project.outputDirectory, 'manifest.json'), 'utf8');
    expect(fileName).toMatch(/^dictionary-[0-9a-f]{16}\.sqlite$/);
    expect(JSON.parse(manifest)).toEqual({ fileName, sizeBytes: fs.statSync(filePath).size });
  });

  it('leaves a current file alone', () => {
    const { filePath } = ensureDictionaryBuilt(project);
    fs.utimesSync(filePath, 0, 0);
    ensureDictionaryBuilt(project);
    expect(fs.statSync(filePath).mtimeMs).toBe(0);
  });

  it('replaces the file when the content changes', () => {
    const previous = ensureDictionaryBuilt(project);
    project.replaceInContent('nouns/000.tsv', 'dignity', 'honour');
    const { fileName } = ensureDictionaryBuilt(project);
    expect(fileName).not.toBe(previous.fileName);
    expect(fs.readdirSync(project.outputDirectory)).toEqual([fileName, 'manifest.json']);
  });

  it('rebuilds a truncated file', () => {
    const { filePath, sizeBytes } = ensureDictionaryBuilt(project);
    fs.truncateSync(filePath, 1000);
    expect(ensureDictionaryBuilt(project).sizeBytes).toBe(sizeBytes);
  });

  it('keeps the previous file when the content is invalid', () => {
    const { fileName } = ensureDictionaryBuilt(project);
    project.replaceInContent('nouns/000.tsv', 'A1', 'A9');
    expect(() => ensureDictionaryBuilt(project)).toThrow('level');
    expect(fs.readdirSync(project.outputDirectory)).toEqual([fileName, 'manifest.json']);
  });

  it('gives concurrent processes the same file', async () => {
    const script = `const { ensureDictionaryBuilt } = require(${JSON.stringify(path.resolve(__dirname, '..'))});
      console.log(ensureDictionaryBuilt(${JSON.stringify(project)}).fileName);`;
    const runBuild = () =>
      promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', '--eval', script]);
    const [first, second] = await Promise.all([runBuild(), runBuild()]);
    expect(second.stdout).toBe(first.stdout);
    expect(fs.readdirSync(project.outputDirectory)).toEqual([first.stdout.trim(), 'manifest.json']);
  });
});

describe('invalid content', () => {
  const NOUNS = 'nouns/000.tsv';
  const TRANSLATIONS = 'translations/imported/000.tsv';

  it.each([
    [
      NOUNS,
      '\tn\tHauses',
      '\tx\tHauses',
      'nouns/000.tsv:2: genders: must be one of m, f, n; received "x"',
    ],
    [NOUNS, '\tHäuser\t', '\t', 'nouns/000.tsv:2: row must have 15 cells'],
    [NOUNS, 'Häuser', 'Ha\u0308user', 'nouns/000.tsv:2: plurals must be trimmed NFC text'],
    [
      NOUNS,
      '2\tHausaufgabe',
      '1\tHausaufgabe',
      'nouns/000.tsv:3: id must be greater than the previous 1; received 1',
    ],
    [
      NOUNS,
      '43\tBuße',
      '100500\tBuße',
      'nouns/000.tsv:44: id must be from 1 to 99999; received 100500',
    ],
    [
      NOUNS,
      '\tanimals',
      '\tpets',
      'nouns/000.tsv:6: categories must be listed in categories.tsv; received "pets"',
    ],
    [
      TRANSLATIONS,
      '1\tHaus',
      '2\tHaus',
      'imported/000.tsv:2: lemma must be "Hausaufgabe" for id 2; received "Haus"',
    ],
    [
      TRANSLATIONS,
      'maison',
      'дом',
      'imported/000.tsv:2: fr: must be in Latin script; received "дом"',
    ],
    [
      TRANSLATIONS,
      '家',
      'house',
      'imported/000.tsv:2: ja: must be in Japanese script; received "house"',
    ],
    [TRANSLATIONS, 'بیمارستان', 'بيمارستان', 'imported/000.tsv:3: fa: must be in Persian script'],
    [
      'examples/000.tsv',
      '8\t',
      '88\t',
      'examples/000.tsv:2: id must belong to an entry; received 88',
    ],
    [
      'examples/000.tsv',
      '*Apfel*',
      'Apfel',
      'examples/000.tsv:2: german: must mark at least one form',
    ],
    [
      'cell-examples/400.tsv',
      'dative.masculine',
      'dative',
      'cell-examples/400.tsv:2: form_key must be a cell of the entry; received "dative"',
    ],
    [
      'texts/en/texts.tsv',
      'category.home',
      'category.house',
      'categories.tsv:5: key must have a text in texts/en; received "category.home"',
    ],
    [
      'texts/fr/texts.tsv',
      '[die]',
      '[die',
      'fr/texts.tsv:3: text: must have paired square brackets',
    ],
  ])('in %s, %j changed to %j, is reported', (relativePath, oldText, newText, expectedMessage) => {
    project.replaceInContent(relativePath, oldText, newText);
    expect(() => ensureDictionaryBuilt(project)).toThrow(expectedMessage);
  });
});

describe('released ids', () => {
  function createList(): string {
    const filePath = path.join(project.contentDirectory, 'released-ids.tsv');
    fs.writeFileSync(filePath, 'id\tlemma\n2\tHund\n');
    return filePath;
  }

  it('adds new ids in order', () => {
    const filePath = createList();
    releaseIds(filePath, [
      { id: 2, lemma: 'Hund' },
      { id: 1, lemma: 'Haus' },
    ]);
    expect(fs.readFileSync(filePath, 'utf8')).toBe('id\tlemma\n1\tHaus\n2\tHund\n');
  });

  it('refuses an id that names another lemma', () => {
    expect(() => releaseIds(createList(), [{ id: 2, lemma: 'Katze' }])).toThrow(
      'released id 2 must keep the lemma "Hund"; received "Katze"',
    );
  });

  it('reports an id that disappeared', () => {
    expect(findChangedIds(createList(), [])).toMatchObject([
      { message: expect.stringContaining('released id 2') },
    ]);
  });
});
