import { sql, type SqlFragment } from '../sql';

// An entry's grammar and annotations are each stored as the id of a template, which many entries
// share, and a JSON list of the entry's own values.

/** The JSON in `object_templates.template`. */
export type ObjectTemplate = [sharedFields: Record<string, unknown>, ownFieldNames: string[]];

function selectStoredObject(templateId: SqlFragment, ownValues: SqlFragment): SqlFragment {
  return sql`(SELECT '[' || template || ',' || ${ownValues} || ']' FROM object_templates
    WHERE object_templates.id = ${templateId})`;
}

// Expressions for parseStoredObject, in a statement that reads `entry_details`.
export const GRAMMAR_COLUMN = selectStoredObject(sql`grammar_template_id`, sql`grammar`);
export const ANNOTATIONS_COLUMN = selectStoredObject(
  sql`annotations_template_id`,
  sql`annotations`,
);

export function parseStoredObject<Value>(text: string): Value {
  const [[fields, ownFieldNames], ownValues]: [ObjectTemplate, unknown[]] = JSON.parse(text);
  ownFieldNames.forEach((name, index) => {
    fields[name] = ownValues[index];
  });
  return fields as Value;
}
