import type { NounParts } from '@wortfarbe/german-grammar';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { BodyProps } from '../types';
import { Usage } from '../Usage';
import { CategoryChips } from './CategoryChips';
import { NounTable } from './NounTable';
import { RuleNote } from './RuleNote';

function listNotices(noun: NounParts, t: TFunction): string[] {
  return [
    noun.isPluralOnly && t('entry.noun.pluralOnly'),
    noun.takesNoArticle && t('entry.noun.noArticle'),
    noun.genders.length > 1 && t('entry.noun.severalGenders'),
    noun.declension !== 'strong' && t(`entry.noun.declensions.${noun.declension}`),
  ].filter((notice) => notice !== false);
}

export function NounBody({ entry, ...formsProps }: BodyProps<'noun'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('entry.declension')}>
        <NounTable keyPrefix="" {...formsProps} />
        {listNotices(entry.grammar, t).map((notice) => (
          <Notice key={notice} text={notice} />
        ))}
      </Section>
      {entry.grammar.declension === 'adjectival' && (
        <Section title={t('entry.noun.afterEin')}>
          <NounTable keyPrefix="indefinite." {...formsProps} />
        </Section>
      )}
      {entry.rule && <RuleNote noun={entry} rule={entry.rule} />}
      <Usage entry={entry} />
      <CategoryChips categories={entry.categories} />
    </>
  );
}
