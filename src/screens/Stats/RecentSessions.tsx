import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { SessionSummary } from '../../database/statistics';
import { useDescribeQuizOrigin } from '../../hooks/useDescribeQuizOrigin';
import { useFormatters } from '../../i18n/useFormatters';
import { getPercentage } from '../../utils/score';
import { SessionBars } from './SessionBars';

export function RecentSessions({ sessions }: { sessions: SessionSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatPercentage } = useFormatters();
  const describeOrigin = useDescribeQuizOrigin();
  return (
    <Section title={t('stats.recentSessions')}>
      <RowGroup>
        <SessionBars sessions={sessions} />
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            label={describeOrigin(session)}
            value={formatPercentage(getPercentage(session))}
            description={[
              t('quiz.score', { correct: session.correctCount, answered: session.answerCount }),
              formatDateTime(session.startedAt),
              session.status === 'abandoned' && t('stats.abandoned'),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
