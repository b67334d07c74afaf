import type { ConjunctionGrammar } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { NoteRow } from '../NoteRow';

export function WordOrder({ wordOrder }: Pick<ConjunctionGrammar, 'wordOrder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('entry.conjunction.wordOrder')}>
      <Card>
        <NoteRow icon="arrow-right-left" note={t(`entry.conjunction.wordOrders.${wordOrder}`)} />
      </Card>
    </Section>
  );
}
