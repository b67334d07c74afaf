import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import { Section } from '../../components/Section';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import type { Statistics } from '../../quiz/loadStatistics';

export function MostMissed({ nouns }: { nouns: Statistics['mostMissed'] }): ReactElement {
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  return (
    <Section title={t('stats.mostMissed')}>
      <Button
        icon="graduation-cap"
        label={t('stats.quizMostMissed')}
        onPress={() => startQuiz({ source: { kind: 'mostMissed' }, length: nouns.length })}
      />
      <RowGroup>
        {nouns.map((noun) => (
          <EntryRow
            key={noun.id}
            entry={noun}
            tag={t('stats.missCount', { missCount: noun.missCount })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
