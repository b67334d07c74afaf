import { joinSegments, PRONOMINAL_KEY_PREFIX } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { CaseList } from '../../../components/forms/CaseList';
import { CellExample } from '../../../components/forms/CellExample';
import { GenderTable } from '../../../components/forms/GenderTable';
import { PronounUseControl } from '../../../components/forms/PronounUseControl';
import { Section } from '../../../components/Section';
import { RevealTarget } from '../RevealingScroll';
import type { BodyProps } from '../types';

/** A pronoun's table, and below it the example of the selected cell, at first the lemma's. */
export function PronounDeclension({
  entry,
  forms,
  selection: { selectedId, onSelect },
}: BodyProps<'pronoun' | 'article' | 'question'>): ReactElement {
  const { t } = useTranslation();
  const { columns, paradigm } = entry.grammar;
  const lemmaKey = Object.keys(forms).find((key) =>
    forms[key]?.map(joinSegments).includes(entry.lemma),
  );
  const formKey = selectedId ?? lemmaKey ?? '';
  const keyPrefix = formKey.startsWith(PRONOMINAL_KEY_PREFIX) ? PRONOMINAL_KEY_PREFIX : '';
  const selection = { selectedId: formKey, onSelect };
  const form = forms[formKey]?.[0];
  const example = entry.cellExamples[formKey];

  /** Selects the same cell of the other table, or its first cell if that form does not exist. */
  function switchTable(nextPrefix: string): void {
    const sameCellKey = nextPrefix + formKey.slice(keyPrefix.length);
    onSelect(sameCellKey in forms ? sameCellKey : `${nextPrefix}nominative.masculine`);
  }

  return (
    <RevealTarget hasFormKey={(searchedKey) => searchedKey in forms}>
      <Section title={t('entry.declension')}>
        {paradigm === 'einWordAndPronominal' && (
          <PronounUseControl keyPrefix={keyPrefix} onChange={switchTable} />
        )}
        {paradigm === 'listed' ? (
          <CaseList forms={forms} selection={selection} />
        ) : (
          <GenderTable
            forms={forms}
            keyPrefix={keyPrefix}
            columns={columns}
            selection={selection}
          />
        )}
        {form && example && (
          <Card>
            <CellExample formKey={formKey} form={form} example={example} />
          </Card>
        )}
      </Section>
    </RevealTarget>
  );
}
