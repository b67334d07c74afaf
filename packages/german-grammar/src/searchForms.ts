import type { EntryGrammar } from './entryGrammar';
import { markEntryForms } from './inflectEntry';
import { joinSegments, type MarkedForm, type SearchForm } from './segments';
import { listVerbSearchForms } from './verb';

function getBareForm(entry: EntryGrammar, form: MarkedForm): string {
  return entry.wordType === 'noun'
    ? joinSegments(form.filter((segment) => segment.role !== 'article')).trim()
    : joinSegments(form);
}

function listAllSearchForms(entry: EntryGrammar): SearchForm[] {
  if (entry.wordType === 'verb') {
    return listVerbSearchForms(entry.grammar);
  }
  return Object.entries(markEntryForms(entry)).flatMap(([formKey, variants]) =>
    variants.map((variant) => ({ form: getBareForm(entry, variant), formKey })),
  );
}

/** The distinct forms that differ from the lemma, each with the first cell that holds it. */
export function listSearchForms(entry: EntryGrammar): SearchForm[] {
  const seenForms = new Set([entry.lemma]);
  const searchForms: SearchForm[] = [];
  for (const searchForm of listAllSearchForms(entry)) {
    if (!seenForms.has(searchForm.form)) {
      seenForms.add(searchForm.form);
      searchForms.push(searchForm);
    }
  }
  return searchForms;
}
