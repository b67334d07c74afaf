import { listCategoryNouns } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EntryRow } from '../../components/EntryRow';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { StarButton } from '../../components/StarButton';
import { QueryView } from '../../components/StateView';
import { useCategories } from '../../hooks/useCategories';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import { useOpenQuizSetup } from '../../hooks/useOpenQuizSetup';
import type { ScreenProps } from '../../navigation/types';

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactElement {
  const { t } = useTranslation();
  const { slug } = route.params;
  const category = useCategories().data?.find((candidate) => candidate.slug === slug);
  const nounsQuery = useDictionaryQuery(['categoryNouns', slug], (dictionary, languages) =>
    listCategoryNouns(dictionary, slug, languages.translationLanguage),
  );
  const openQuizSetup = useOpenQuizSetup();
  return (
    <Screen
      header={<BackHeader title={category?.name.text} />}
      footer={
        <Button
          icon="graduation-cap"
          label={t('favourites.quiz')}
          onPress={() => openQuizSetup({ quizSourceKind: 'category', quizCategory: slug })}
        />
      }
    >
      <QueryView query={nounsQuery}>
        {(nouns) => (
          <CardList
            items={nouns}
            renderRow={(noun) => (
              <EntryRow entry={noun} caption={noun.cefr} action={<StarButton entry={noun} />} />
            )}
            ListHeaderComponent={<Section title={t('common.nounCount', { count: nouns.length })} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
