const { Linter } = require('eslint');
const config = require('../../../eslint.config');

function getViolatedRules(filePath, code) {
  return new Linter().verify(code, config, filePath).map((message) => message.ruleId);
}

describe('SQL compatibility', () => {
  const lintSql = (sql) =>
    getViolatedRules('packages/dictionary/src/query.ts', `export const sql = \`${sql}\`;`);

  it.each([
    'INSERT INTO stars (id) VALUES (?) ON CONFLICT (id) DO UPDATE SET id = 1',
    'INSERT INTO stars (id) VALUES (?) ON CONFLICT DO NOTHING',
    'DELETE FROM stars RETURNING id',
    'SELECT row_number() OVER (ORDER BY id) FROM stars',
    'SELECT count(*) FILTER (WHERE id > 1) FROM stars',
    'SELECT id FROM stars ORDER BY id NULLS LAST',
    'ALTER TABLE stars DROP COLUMN id',
    'ALTER TABLE stars RENAME COLUMN id TO entry_id',
    'CREATE TABLE stars (id INTEGER) STRICT',
    'CREATE TABLE stars (id INTEGER, twice AS (id * 2) STORED)',
    'CREATE VIRTUAL TABLE words USING fts5(lemma)',
    'SELECT id FROM stars RIGHT JOIN words USING (id)',
    'UPDATE stars SET id = words.id FROM words',
    'SELECT id FROM stars WHERE (id, owner) > (?, ?)',
    'SELECT id FROM stars WHERE (id, owner) IN (SELECT id, owner FROM words)',
    'SELECT value FROM json_each(?)',
    'SELECT id FROM stars WHERE deleted = FALSE',
    'SELECT iif(id, 1, 0) FROM stars',
    "SELECT name FROM pragma_table_info('stars')",
    'SELECT name FROM sqlite_schema',
    'SELECT ${String(1)} FROM stars WHERE id IS DISTINCT FROM ?',
  ])('rejects %s', (sql) => {
    expect(lintSql(sql)).toEqual(['phone/sqlite-compatibility']);
  });

  it.each([
    'INSERT OR REPLACE INTO stars (id, owner) VALUES (?, ?)',
    'CREATE TABLE IF NOT EXISTS stars (id INTEGER PRIMARY KEY ON CONFLICT REPLACE) WITHOUT ROWID',
    'ALTER TABLE stars RENAME TO favourites',
    'UPDATE stars SET id = (SELECT max(id) FROM words) WHERE id IN (?, ?)',
    'WITH ranked (id, rank) AS (SELECT id, 1 FROM stars) SELECT id FROM ranked',
    'SELECT id FROM stars WHERE coalesce(id, owner) = ?',
    'returning true if (and only if) it is over',
  ])('accepts %s', (sql) => {
    expect(lintSql(sql)).toEqual([]);
  });
});

describe('Hermes compatibility', () => {
  it.each([
    ['new Intl.RelativeTimeFormat()', 'no-restricted-properties'],
    ['new Intl.DisplayNames()', 'no-restricted-properties'],
    ['crypto.randomUUID()', 'no-restricted-properties'],
    ['AbortSignal.timeout(1)', 'no-restricted-properties'],
    ['[2, 1].toSorted()', 'no-restricted-properties'],
    ['new TextDecoder()', 'no-restricted-globals'],
    ['localStorage.length', 'no-restricted-globals'],
  ])('rejects %s in phone code', (expression, expectedRule) => {
    const code = `export const value = ${expression};`;

    expect(getViolatedRules('src/utils/value.ts', code)).toEqual([expectedRule]);
  });

  it('accepts the same API in the dictionary builder', () => {
    const code = 'export const value = [2, 1].toSorted();';

    expect(getViolatedRules('packages/dictionary-builder/src/value.ts', code)).toEqual([]);
  });
});

describe('layout direction', () => {
  const lintStyle = (property) =>
    getViolatedRules('src/components/Row.tsx', `export const style = { ${property}: 1 };`);

  it.each(['left', 'marginRight', 'borderLeftWidth', 'borderTopRightRadius'])(
    'rejects %s',
    (property) => {
      expect(lintStyle(property)).toEqual(['no-restricted-syntax']);
    },
  );

  it.each(['start', 'marginEnd', 'paddingHorizontal'])('accepts %s', (property) => {
    expect(lintStyle(property)).toEqual([]);
  });
});

describe('import direction', () => {
  it.each([
    ['src/App.tsx', '../dev/preview/services'],
    ['src/App.tsx', './services/native'],
    ['src/screens/Quiz/QuizScreen.tsx', '../../../test/FakeSpeaker'],
    ['src/components/Row.tsx', '../screens/Quiz/QuizScreen'],
    ['src/store/quiz.ts', '../components/Row'],
    ['src/sync/push.ts', 'node:fs'],
    ['packages/dictionary/src/query.ts', 'react-native'],
    ['packages/dictionary/src/query.ts', '../../../src/utils/articles'],
  ])('rejects %s importing %s', (filePath, source) => {
    expect(getViolatedRules(filePath, `import '${source}';`)).toEqual(['no-restricted-imports']);
  });

  it.each([
    ['src/screens/Quiz/QuizScreen.tsx', '../../components/Row'],
    ['src/__tests__/quiz.test.ts', '../../test/FakeSpeaker'],
    ['packages/dictionary-builder/src/build.ts', 'node:fs'],
  ])('accepts %s importing %s', (filePath, source) => {
    expect(getViolatedRules(filePath, `import '${source}';`)).toEqual([]);
  });
});
