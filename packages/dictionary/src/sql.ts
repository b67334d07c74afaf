import type { Database } from './database';

/** SQL text with the values of its `?` placeholders. */
export interface SqlFragment {
  text: string;
  parameters: string[];
}

type Interpolation = SqlFragment | string | number | readonly (string | number)[];

export function joinSql(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    text: fragments.map((fragment) => fragment.text).join(separator),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

function toFragment(value: Interpolation): SqlFragment {
  if (typeof value === 'string') {
    return { text: '?', parameters: [value] };
  }
  if (typeof value === 'number') {
    if (!Number.isSafeInteger(value)) {
      throw new RangeError(`A number in SQL must be a safe integer; received ${value}`);
    }
    return { text: String(value), parameters: [] };
  }
  return 'text' in value ? value : joinSql(value.map(toFragment), ',');
}

/**
 * Composes a statement. Strings are bound and lists are comma-separated. Integers are inlined,
 * because Android binds them as text and allows only 999 parameters.
 */
export function sql(strings: TemplateStringsArray, ...values: Interpolation[]): SqlFragment {
  const fragments = values.map(toFragment);
  return {
    text: strings.map((part, index) => part + (fragments[index]?.text ?? '')).join(''),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

export function selectRows<Row>(database: Database, statement: SqlFragment): Promise<Row[]> {
  return database.query<Row>(statement.text, statement.parameters);
}
