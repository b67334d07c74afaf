import { CASES, REFLEXIVE_CASES } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTableHeadings } from '../../components/forms/useTableHeadings';
import { Section } from '../../components/Section';
import { PersonTable, type OverviewProps, type PersonColumn } from './PersonTable';

/** Each person's personal, reflexive and possessive pronoun in one row. */
export function PersonalSection(props: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const { getCaseHeading } = useTableHeadings();
  const columns: PersonColumn[] = [
    ...CASES.map((formKey) => ({
      ...getCaseHeading(formKey, 'short'),
      kind: 'personal' as const,
      formKey,
    })),
    ...REFLEXIVE_CASES.map((formKey) => ({
      label: t('entry.overview.reflexiveColumn', {
        grammaticalCase: t(`grammar.caseAbbreviations.${formKey}`),
      }),
      fullLabel: `${t('grammar.pronounKinds.reflexive')}, ${t(`grammar.cases.${formKey}`)}`,
      kind: 'reflexive' as const,
      formKey,
    })),
    {
      label: t('entry.overview.possessiveColumn'),
      fullLabel: t('grammar.pronounKinds.possessive'),
      kind: 'possessive',
      formKey: 'nominative.masculine',
    },
  ];
  return (
    <Section title={t('entry.overview.byPerson')}>
      <PersonTable {...props} columns={columns} />
    </Section>
  );
}
