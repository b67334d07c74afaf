import type { MarkedForms } from '@wortfarbe/german-grammar';
import type { FormCell } from './types';

export function getCell(forms: MarkedForms, formKey: string): FormCell {
  return { id: formKey, variants: forms[formKey] ?? [] };
}
