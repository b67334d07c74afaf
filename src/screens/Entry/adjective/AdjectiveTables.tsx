import { ADJECTIVE_DECLENSIONS, getDegreeKeyPrefix, type Degree } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GenderTable } from '../../../components/forms/GenderTable';
import { Section } from '../../../components/Section';
import { RevealTarget } from '../RevealingScroll';
import type { FormsProps } from '../types';

/** The strong, weak and mixed tables of one degree. */
export function AdjectiveTables({
  degree,
  forms,
  selection,
}: FormsProps & { degree: Degree }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {ADJECTIVE_DECLENSIONS.map((declension) => {
        const keyPrefix = `${getDegreeKeyPrefix(degree)}${declension}.`;
        return (
          <RevealTarget key={declension} hasFormKey={(formKey) => formKey.startsWith(keyPrefix)}>
            <Section title={t(`grammar.adjectiveDeclensions.${declension}`)}>
              <GenderTable forms={forms} keyPrefix={keyPrefix} selection={selection} />
            </Section>
          </RevealTarget>
        );
      })}
    </>
  );
}
