import type { Database } from './database';

/** SQL text with the values of its `?` placeholders. */
export interface SqlFragment {
  text: string;
  parameters: string[];
}

type Interpolation = SqlFragment | string | number | readonly (string | number)[];

function appendValue(target: SqlFragment, value: Interpolation): void {
  if (typeof value === 'string') {
    target.text += '?';
    target.parameters.push(value);
  } else if (typeof value === 'number') {
    if (!Number.isSafeInteger(value)) {
      throw new RangeError(`A number in SQL must be a safe integer; received ${value}`);
    }
    target.text += value;
  } else if ('text' in value) {
    target.text += value.text;
    target.parameters.push(...value.parameters);
  } else {
    appendValue(target, joinSql(value, ','));
  }
}

export function joinSql(values: readonly Interpolation[], separator: string): SqlFragment {
  const fragment: SqlFragment = { text: '', parameters: [] };
  values.forEach((value, index) => {
    fragment.text += index > 0 ? separator : '';
    appendValue(fragment, value);
  });
  return fragment;
}

/**
 * Composes a statement. Strings are bound and lists are comma-separated. Integers are inlined,
 * because Android binds them as text and allows only 999 parameters.
 */
export function sql(strings: TemplateStringsArray, ...values: Interpolation[]): SqlFragment {
  const fragment: SqlFragment = { text: strings[0] ?? '', parameters: [] };
  values.forEach((value, index) => {
    appendValue(fragment, value);
    fragment.text += strings[index + 1];
  });
  return fragment;
}

/** Binds an integer instead of inlining it, so that the connection can reuse the statement. */
export function bindInteger(value: number): SqlFragment {
  return sql`CAST(${String(value)} AS INTEGER)`;
}

export function selectRows<Row>(database: Database, statement: SqlFragment): Promise<Row[]> {
  return database.query<Row>(statement.text, statement.parameters);
}
