import { loadArticleRule } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EntryRow } from '../../components/EntryRow';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { QueryView } from '../../components/StateView';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import type { ScreenProps } from '../../navigation/types';
import { RuleSummary } from './RuleSummary';

export function ArticleRuleScreen({ route, navigation }: ScreenProps<'ArticleRule'>): ReactElement {
  const { t } = useTranslation();
  const { slug } = route.params;
  const ruleQuery = useDictionaryQuery(['articleRule', slug], async (dictionary, languages) => {
    const rule = await loadArticleRule(dictionary, slug, languages);
    if (rule === null) {
      throw new Error(`no article rule has slug "${slug}"`);
    }
    return rule;
  });
  const allRulesButton = (
    <IconButton
      icon="list"
      label={t('rules.title')}
      onPress={() => navigation.navigate('ArticleRules', undefined, { pop: true })}
    />
  );
  return (
    <Screen header={<BackHeader action={allRulesButton} />}>
      <QueryView query={ruleQuery}>
        {(rule) => (
          <CardList
            items={rule.exceptions}
            renderRow={(noun) => <EntryRow entry={noun} />}
            ListHeaderComponent={<RuleSummary rule={rule} />}
            ListEmptyComponent={<Notice icon="circle-check" text={t('rules.noExceptions')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
