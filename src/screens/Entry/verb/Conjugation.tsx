import {
  IMPERATIVE_PERSONS,
  NON_FINITE_KEYS,
  VERB_TENSES,
  type VerbKind,
} from '@wortfarbe/german-grammar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormList } from '../../../components/forms/FormList';
import { getCell } from '../../../components/forms/getCell';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { findKeyPart } from '../../../utils/formKeys';
import { MOOD_NAMES, VERB_FORM_NAMES } from '../../../utils/grammarTerms';
import { RevealTarget } from '../RevealingScroll';
import type { FormsProps } from '../types';
import { TenseTable } from './TenseTable';

const VERB_SECTIONS = ['indicative', 'subjunctive', 'imperative', 'nonFinite'] as const;
type VerbSection = (typeof VERB_SECTIONS)[number];

function getVerbSection(formKey = ''): VerbSection {
  if (findKeyPart(formKey, NON_FINITE_KEYS)) {
    return 'nonFinite';
  }
  return VERB_SECTIONS.find((section) => formKey.startsWith(section)) ?? 'indicative';
}

function ImperativeTable({ forms, selection }: FormsProps): ReactElement {
  const { t } = useTranslation();
  const rows = IMPERATIVE_PERSONS.map((person) => ({
    label: person,
    fullLabel: `${MOOD_NAMES.imperative}, ${person}`,
    cell: getCell(forms, `imperative.${person}`),
  }));
  if (rows.every(({ cell }) => cell.variants.length === 0)) {
    return <Notice text={t('entry.verb.noImperative')} />;
  }
  return (
    <RevealTarget hasFormKey={(formKey) => getVerbSection(formKey) === 'imperative'}>
      <FormList rows={rows} selection={selection} hasGermanLabels />
    </RevealTarget>
  );
}

function NonFiniteTable({ forms, selection }: FormsProps): ReactElement {
  const { t } = useTranslation();
  const rows = NON_FINITE_KEYS.map((formKey) => ({
    label: VERB_FORM_NAMES[formKey],
    fullLabel: VERB_FORM_NAMES[formKey],
    cell: getCell(forms, formKey),
  }));
  return (
    <RevealTarget hasFormKey={(formKey) => getVerbSection(formKey) === 'nonFinite'}>
      <Section title={t('entry.verb.nonFinite')}>
        <FormList rows={rows} selection={selection} hasGermanLabels />
      </Section>
    </RevealTarget>
  );
}

/** Renders only the chosen section. It opens at the one that holds the selected form. */
export function Conjugation({
  verbKind,
  ...formsProps
}: FormsProps & { verbKind: VerbKind }): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState(() => getVerbSection(formsProps.selection.selectedId));
  const options = VERB_SECTIONS.map((value) => ({
    value,
    label: value === 'nonFinite' ? t('entry.verb.more') : MOOD_NAMES[value],
  }));
  return (
    <>
      <SegmentedControl
        label={t('entry.verb.conjugation')}
        options={options}
        value={section}
        onChange={setSection}
      />
      {VERB_TENSES.filter((tense) => getVerbSection(tense) === section).map((tense) => (
        <TenseTable key={tense} tense={tense} verbKind={verbKind} {...formsProps} />
      ))}
      {section === 'imperative' && <ImperativeTable {...formsProps} />}
      {section === 'nonFinite' && <NonFiniteTable {...formsProps} />}
    </>
  );
}
