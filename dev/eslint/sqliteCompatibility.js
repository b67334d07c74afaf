/** Android 7 (API 24) ships SQLite 3.9. The browser and Node run a current version. */

// SQL keywords are matched in upper case only, which keeps interface text and identifiers out.
const UNSUPPORTED_FEATURES = {
  'UPSERT (3.24)': /\bON\s+CONFLICT\s*\(|\bDO\s+(UPDATE|NOTHING)\b/,
  'RETURNING (3.35)': /\bRETURNING\b/,
  'window functions (3.25)': /\)\s*OVER\b|\bWINDOW\s+\w+\s+AS\b/,
  'aggregate FILTER (3.30)': /\)\s*FILTER\s*\(/,
  'NULLS FIRST and NULLS LAST (3.30)': /\bNULLS\s+(FIRST|LAST)\b/,
  'DROP COLUMN (3.35)': /\bALTER\s+TABLE\s+\S+\s+DROP\b/,
  'RENAME COLUMN (3.25)': /\bALTER\s+TABLE\s+\S+\s+RENAME\s+(?!TO\b)/,
  'generated columns (3.31)': /\bGENERATED\s+ALWAYS\b|\bAS\s*\([^;]*\)\s*(STORED|VIRTUAL)\b/,
  'STRICT tables (3.37)': /\)\s*(WITHOUT\s+ROWID\s*,\s*)?STRICT\b/,
  'RIGHT and FULL joins (3.39)': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/,
  'IS DISTINCT FROM (3.39)': /\bIS\s+(NOT\s+)?DISTINCT\s+FROM\b/,
  'MATERIALIZED (3.35)': /\bMATERIALIZED\b/,
  'VACUUM INTO (3.27)': /\bVACUUM\s+INTO\b/,
  'UPDATE FROM (3.33)': /\bUPDATE\s+\S+\s+SET\b(?:(?!\bSELECT\b)[^;])*\bFROM\b/,
  'row values (3.15)':
    /\b(WHERE|AND|OR|ON|SET|NOT)\s*\(\s*[\w.?]+(\s*,\s*[\w.?]+)+\s*\)\s*([=<>!]|(NOT\s+)?IN\b)/,
  'FTS5 (not compiled in)': /\bUSING\s+[fF][tT][sS]5\b/,
};

// These also occur outside SQL, so they are checked only in text that has a SQL keyword.
const SQL_KEYWORD = /\b(SELECT|INSERT|UPDATE|DELETE|CREATE|FROM|WHERE|AND|OR|SET|ORDER BY)\b/;
const UNSUPPORTED_EXPRESSIONS = {
  'JSON functions (not compiled in)': /\bjsonb?(_\w+)?\s*\(|->/i,
  'TRUE and FALSE (3.23)': /(?<!')\b(TRUE|FALSE)\b(?!')/i,
  'sqlite_schema (3.33)': /\bsqlite_schema\b/i,
  'table-valued pragmas (3.16)': /\bpragma_\w+/i,
  'scalar functions added after 3.9':
    /\b(iif|if|format|unixepoch|timediff|concat|concat_ws|string_agg|unhex|octet_length|sign|ceil|ceiling|floor|trunc|ln|log|log2|log10|exp|pow|power|sqrt|mod)\s*\(/i,
};

function findUnsupportedFeatures(text) {
  const patterns = {
    ...UNSUPPORTED_FEATURES,
    ...(SQL_KEYWORD.test(text) && UNSUPPORTED_EXPRESSIONS),
  };
  return Object.keys(patterns).filter((feature) => patterns[feature].test(text));
}

/** @type {import('eslint').Rule.RuleModule} */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: { unsupported: 'SQLite 3.9 on Android API 24 does not support {{feature}}.' },
  },
  create(context) {
    function checkText(node, text) {
      for (const feature of findUnsupportedFeatures(text)) {
        context.report({ node, messageId: 'unsupported', data: { feature } });
      }
    }
    return {
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map((quasi) => quasi.value.cooked).join('?')),
    };
  },
};
