import type { Government } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { GovernmentRow } from './GovernmentRow';

export function GovernmentSection({
  lemma,
  government,
}: {
  lemma: string;
  government: Government[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (government.length === 0) {
    return null;
  }
  return (
    <Section title={t('entry.government')}>
      <RowGroup>
        {government.map(({ preposition, grammaticalCase }) => (
          <GovernmentRow
            key={`${preposition} ${grammaticalCase}`}
            phrase={preposition === null ? lemma : `${lemma} ${preposition}`}
            grammaticalCase={grammaticalCase}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
