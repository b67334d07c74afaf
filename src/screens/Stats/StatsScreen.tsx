import { ARTICLE_BY_GENDER } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { QueryView, StateView } from '../../components/StateView';
import { Tag } from '../../components/Tag';
import { useOpenQuizSetup } from '../../hooks/useOpenQuizSetup';
import { useFocusedUserQuery } from '../../hooks/useUserData';
import { loadStatistics, type Statistics } from '../../quiz/loadStatistics';
import { AccuracyRow } from './AccuracyRow';
import { MostMissed } from './MostMissed';
import { RecentSessions } from './RecentSessions';
import { Totals } from './Totals';
import { TrendChart } from './TrendChart';

function Charts({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Totals total={statistics.total} streakDayCount={statistics.streakDayCount} />
      <Section title={t('stats.byArticle')}>
        <Card isPadded>
          {statistics.byGender.map(({ gender, ...score }) => (
            <AccuracyRow
              key={gender}
              label={ARTICLE_BY_GENDER[gender]}
              badge={<ArticleBadge gender={gender} />}
              color={gender}
              score={score}
            />
          ))}
        </Card>
      </Section>
      {statistics.byLevel.length > 0 && (
        <Section title={t('stats.byLevel')}>
          <Card isPadded>
            {statistics.byLevel.map(({ level, ...score }) => (
              <AccuracyRow
                key={level}
                label={t('common.level', { level })}
                badge={<Tag text={level} />}
                score={score}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('stats.overTime')}>
        <TrendChart days={statistics.byDay} />
      </Section>
      {statistics.recentSessions.length > 0 && (
        <RecentSessions sessions={statistics.recentSessions} />
      )}
      {statistics.mostMissed.length > 0 && <MostMissed nouns={statistics.mostMissed} />}
    </>
  );
}

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const openQuizSetup = useOpenQuizSetup();
  const statisticsQuery = useFocusedUserQuery(
    ['statistics'],
    ({ scope, dictionary, languages, nowMs }) =>
      loadStatistics(scope, dictionary, languages.translationLanguage, nowMs),
  );
  return (
    <Screen header={<BackHeader title={t('stats.title')} />}>
      <QueryView query={statisticsQuery}>
        {(statistics) => (
          <ScrollContent>
            {statistics.total.answerCount === 0 ? (
              <StateView
                icon="chart-column"
                title={t('stats.emptyTitle')}
                message={t('stats.emptyMessage')}
                action={{ label: t('stats.startQuiz'), onPress: () => openQuizSetup() }}
              />
            ) : (
              <Charts statistics={statistics} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
