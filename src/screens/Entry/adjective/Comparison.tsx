import { createSegments, DEGREES } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormList } from '../../../components/forms/FormList';
import { getCell } from '../../../components/forms/getCell';
import { Section } from '../../../components/Section';
import { useCapitalize } from '../../../hooks/useCapitalize';
import { RevealTarget } from '../RevealingScroll';
import type { FormsProps } from '../types';

/** The three degrees of an adjective or adverb. */
export function Comparison({
  lemma,
  forms,
  selection,
}: FormsProps & { lemma: string }): ReactElement {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  const degreeForms = { ...forms, positive: [createSegments(lemma, 'plain')] };
  const rows = DEGREES.map((degree) => {
    const label = capitalize(t(`grammar.degrees.${degree}`));
    return { label, fullLabel: label, cell: getCell(degreeForms, degree) };
  });
  return (
    <RevealTarget hasFormKey={(formKey) => rows.some(({ cell }) => cell.id === formKey)}>
      <Section title={t('entry.adjective.comparison')}>
        <FormList rows={rows} selection={selection} />
      </Section>
    </RevealTarget>
  );
}
