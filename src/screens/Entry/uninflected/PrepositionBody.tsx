import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ExampleSentence } from '../../../components/ExampleSentence';
import { FormList } from '../../../components/forms/FormList';
import { getCell } from '../../../components/forms/getCell';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { GovernmentRow } from '../GovernmentRow';
import { RevealTarget } from '../RevealingScroll';
import type { BodyProps } from '../types';
import { Usage } from '../Usage';

export function PrepositionBody({
  entry,
  forms,
  selection,
}: BodyProps<'preposition'>): ReactElement {
  const { t } = useTranslation();
  const { cases, position, contractions } = entry.grammar;
  const contractionRows = contractions.map(({ article }) => {
    const label = `${entry.lemma} ${article}`;
    return { label, fullLabel: label, cell: getCell(forms, `contraction.${article}`) };
  });
  return (
    <>
      <Section title={t('entry.preposition.cases')}>
        <RowGroup>
          {cases.map((grammaticalCase) => (
            <GovernmentRow
              key={grammaticalCase}
              phrase={entry.lemma}
              grammaticalCase={grammaticalCase}
            />
          ))}
        </RowGroup>
        {position !== 'before' && <Notice text={t(`entry.preposition.positions.${position}`)} />}
      </Section>
      {entry.twoWayExamples.length > 0 && (
        <Section title={t('entry.preposition.twoWay')}>
          <RowGroup>
            {entry.twoWayExamples.map(({ use, ...example }) => (
              <ExampleSentence
                key={use}
                caption={t(`entry.preposition.${use}`)}
                example={example}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {contractionRows.length > 0 && (
        <RevealTarget hasFormKey={(formKey) => formKey in forms}>
          <Section title={t('entry.preposition.contractions')}>
            <FormList rows={contractionRows} selection={selection} hasGermanLabels />
          </Section>
        </RevealTarget>
      )}
      <Usage entry={entry} />
    </>
  );
}
