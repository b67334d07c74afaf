import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { spacing } from '../../../theme';
import { EntryChip } from '../EntryChip';
import { GovernmentSection } from '../GovernmentSection';
import type { BodyProps } from '../types';
import { Usage } from '../Usage';
import { Conjugation } from './Conjugation';
import { PrincipalParts } from './PrincipalParts';

export function VerbBody({ entry, forms, selection }: BodyProps<'verb'>): ReactElement {
  const { t } = useTranslation();
  const { auxiliaryRule, government } = entry.grammar;
  return (
    <>
      <PrincipalParts forms={forms} />
      {auxiliaryRule && <Notice text={t(`entry.verb.auxiliaryRules.${auxiliaryRule}`)} />}
      <GovernmentSection lemma={entry.lemma} government={government} />
      <Usage entry={entry} />
      {entry.separableVerbs.length > 0 && (
        <Section title={t('entry.verb.separableVerbs', { verb: entry.lemma })}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroll}
            contentContainerStyle={styles.chips}
          >
            {entry.separableVerbs.map((verb) => (
              <EntryChip key={verb.id} entry={verb} />
            ))}
          </ScrollView>
        </Section>
      )}
      <Conjugation verbKind={entry.grammar.kind} forms={forms} selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  chipScroll: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
