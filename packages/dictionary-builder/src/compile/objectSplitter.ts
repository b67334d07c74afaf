import type { ObjectTemplate } from '@wortfarbe/dictionary';

/** Sharing rarer values would add more templates than it saves. */
const MIN_SHARED_FIELD_COUNT = 100;

type Field = [name: string, value: unknown];

interface SplitObject {
  template: ObjectTemplate;
  ownValues: unknown[];
}

function listFields(object: object): Field[] {
  return Object.entries(object).filter(([, value]) => value !== undefined);
}

/** Returns a function that moves the fields that are frequent in `objects` into a template. */
export function createObjectSplitter(objects: readonly object[]): (object: object) => SplitObject {
  const countsByField = new Map<string, number>();
  for (const field of objects.flatMap(listFields)) {
    const key = JSON.stringify(field);
    countsByField.set(key, (countsByField.get(key) ?? 0) + 1);
  }
  const isShared = (field: Field) =>
    (countsByField.get(JSON.stringify(field)) ?? 0) >= MIN_SHARED_FIELD_COUNT;

  return (object) => {
    const fields = listFields(object);
    const sharedFields = fields.filter(isShared);
    const ownFields = fields.filter((field) => !sharedFields.includes(field));
    return {
      template: [Object.fromEntries(sharedFields), ownFields.map(([name]) => name)],
      ownValues: ownFields.map(([, value]) => value),
    };
  };
}
