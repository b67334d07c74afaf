import type { GrammarByWordType } from '@wortfarbe/german-grammar';

import type { WordType } from '../classifications';
import { sql, type SqlFragment } from '../sql';

// Principal parts are stored as a JSON list of values, and entries share the list of field names.

/** An expression for the principal parts of the entry with the id `entryId`, for parseGrammar. */
export function selectGrammar(entryId: SqlFragment): SqlFragment {
  return sql`(SELECT '[' || names || ',' || grammar_values || ']' FROM entry_details details
    CROSS JOIN grammar_fields ON grammar_fields.id = details.grammar_fields_id
    WHERE details.id = ${entryId})`;
}

export function parseGrammar<Type extends WordType>(text: string): GrammarByWordType[Type] {
  const [names, values]: [string[], unknown[]] = JSON.parse(text);
  const grammar: object = Object.fromEntries(names.map((name, index) => [name, values[index]]));
  return grammar as GrammarByWordType[Type];
}
