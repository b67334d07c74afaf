import { PERSONS, type Person, type VerbKind, type VerbTense } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormList } from '../../../components/forms/FormList';
import { getCell } from '../../../components/forms/getCell';
import { Section } from '../../../components/Section';
import { VERB_FORM_NAMES } from '../../../utils/grammarTerms';
import { RevealTarget } from '../RevealingScroll';
import type { FormsProps } from '../types';

function getPersonLabel(person: Person, verbKind: VerbKind): string {
  if (person === 'er') {
    return verbKind === 'impersonal' ? 'es' : 'er/sie/es';
  }
  return person === 'sie' && verbKind !== 'thirdPerson' ? 'sie/Sie' : person;
}

export function TenseTable({
  tense,
  verbKind,
  forms,
  selection,
}: FormsProps & { tense: VerbTense; verbKind: VerbKind }): ReactElement {
  const { t } = useTranslation();
  const rows = PERSONS.filter((person) => `${tense}.${person}` in forms).map((person) => ({
    label: getPersonLabel(person, verbKind),
    fullLabel: `${VERB_FORM_NAMES[tense]}, ${getPersonLabel(person, verbKind)}`,
    cell: getCell(forms, `${tense}.${person}`),
  }));
  return (
    <RevealTarget hasFormKey={(formKey) => formKey.startsWith(`${tense}.`)}>
      <Section title={`[${VERB_FORM_NAMES[tense]}] · ${t(`grammar.tenses.${tense}`)}`}>
        <FormList rows={rows} selection={selection} hasGermanLabels />
      </Section>
    </RevealTarget>
  );
}
