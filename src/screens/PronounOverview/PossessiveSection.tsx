import { CASES, COLUMNS, type GrammaticalCase } from '@wortfarbe/german-grammar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PronounUseControl } from '../../components/forms/PronounUseControl';
import { useTableHeadings } from '../../components/forms/useTableHeadings';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PersonTable, type OverviewProps } from './PersonTable';

/** All possessives by gender, one case at a time. */
export function PossessiveSection(props: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const { getCaseHeading, getColumnHeading } = useTableHeadings();
  const [keyPrefix, setKeyPrefix] = useState('');
  const [grammaticalCase, setGrammaticalCase] = useState<GrammaticalCase>('nominative');
  const caseOptions = CASES.map((value) => ({
    value,
    label: getCaseHeading(value, 'short').label,
  }));
  const columns = COLUMNS.map((column) => ({
    ...getColumnHeading(column),
    kind: 'possessive' as const,
    formKey: `${keyPrefix}${grammaticalCase}.${column}`,
  }));
  return (
    <Section title={t('entry.overview.possessives')}>
      <PronounUseControl keyPrefix={keyPrefix} onChange={setKeyPrefix} />
      <SegmentedControl
        label={t('entry.preposition.cases')}
        options={caseOptions}
        value={grammaticalCase}
        onChange={setGrammaticalCase}
      />
      <PersonTable {...props} columns={columns} />
    </Section>
  );
}
