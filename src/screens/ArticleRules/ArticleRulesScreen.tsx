import { listArticleRules } from '@wortfarbe/dictionary';
import type { Gender } from '@wortfarbe/german-grammar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { GenderChips } from '../../components/GenderChips';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { QueryView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import { RuleRow } from './RuleRow';

const RULE_KINDS = ['formation', 'ending', 'meaning'] as const;

export function ArticleRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const [gender, setGender] = useState<Gender>();
  const rulesQuery = useDictionaryQuery(['articleRules'], (dictionary, languages) =>
    listArticleRules(dictionary, languages.interfaceLanguage),
  );
  return (
    <Screen header={<BackHeader title={t('rules.title')} />}>
      <QueryView query={rulesQuery}>
        {(rules) => (
          <ScrollContent>
            <Text color="textMuted">{t('rules.introduction')}</Text>
            <ChipGroup>
              <Chip
                role="checkbox"
                aria-checked={!gender}
                label={t('rules.all')}
                isSelected={!gender}
                onPress={() => setGender(undefined)}
              />
              <GenderChips selectedGender={gender} onChange={setGender} />
            </ChipGroup>
            {RULE_KINDS.map((kind) => {
              const kindRules = rules.filter(
                (rule) => rule.kind === kind && (!gender || rule.gender === gender),
              );
              return (
                kindRules.length > 0 && (
                  <Section key={kind} title={t(`rules.kinds.${kind}`)}>
                    <RowGroup>
                      {kindRules.map((rule) => (
                        <RuleRow key={rule.slug} rule={rule} />
                      ))}
                    </RowGroup>
                  </Section>
                )
              );
            })}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
