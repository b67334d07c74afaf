import {
  ALTERNATIVE_SPELLING_KEY,
  foldText,
  getSpellingPrefix,
  removeReflexivePronoun,
} from '@wortfarbe/dictionary';
import { inflectEntry, listSearchForms, type SearchForm } from '@wortfarbe/german-grammar';
import type { Database as Connection } from 'better-sqlite3';

import type { Content } from '../content/readContent';
import type { RankedEntry } from './rankEntries';
import { createLookupTable, writeInBatches } from './rowWriter';

/** A query loses its auxiliary, `am` and `sich`, so the index needs none of them. */
function listIndexedForms(entry: RankedEntry, spellings: string[] = []): SearchForm[] {
  const seenForms = new Set([removeReflexivePronoun(entry.lemma)]);
  return listSearchForms(entry)
    .filter(({ formKey }) => !formKey.startsWith('perfect.'))
    .map(({ form, formKey }) => ({ form: form.replace(/^am /, ''), formKey }))
    .concat(spellings.map((form) => ({ form, formKey: ALTERNATIVE_SPELLING_KEY })))
    .filter(({ form }) => !seenForms.has(form) && seenForms.add(form));
}

/** Search finds `reservierter` by its participle, even if that is spelled like another form. */
function addParticiples(entry: RankedEntry, forms: SearchForm[]): SearchForm[] {
  if (entry.wordType !== 'verb' || forms.some(({ formKey }) => formKey === 'participle2')) {
    return forms;
  }
  const participles = inflectEntry(entry).participle2 ?? [];
  return [...forms, ...participles.map((form) => ({ form, formKey: 'participle2' }))];
}

export function writeForms(
  connection: Connection,
  content: Content,
  entries: readonly RankedEntry[],
): void {
  const spellingsById = new Map(content.spellings.map(({ row }) => [row.id, row.spellings]));
  const getFormKeyId = createLookupTable(connection, 'form_keys');
  writeInBatches(connection, 'forms', (writeForm) => {
    for (const entry of entries) {
      const forms = addParticiples(entry, listIndexedForms(entry, spellingsById.get(entry.id)));
      for (const { form, formKey } of forms) {
        const key = foldText(form);
        writeForm(key, entry.rank, getFormKeyId(formKey), getSpellingPrefix(key, form));
      }
    }
  });
}
