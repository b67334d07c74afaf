import { DEGREES, type Degree } from '@wortfarbe/german-grammar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCapitalize } from '../../../hooks/useCapitalize';
import { findKeyPart } from '../../../utils/formKeys';
import { GovernmentSection } from '../GovernmentSection';
import type { BodyProps } from '../types';
import { Usage } from '../Usage';
import { AdjectiveTables } from './AdjectiveTables';
import { Comparison } from './Comparison';

export function AdjectiveBody({ entry, ...formsProps }: BodyProps<'adjective'>): ReactElement {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  const [degree, setDegree] = useState<Degree>(
    () => findKeyPart(formsProps.selection.selectedId, DEGREES) ?? 'positive',
  );
  const { comparatives, government, isIndeclinable } = entry.grammar;
  const isComparable = comparatives.length > 0;
  const options = DEGREES.map((value) => ({
    value,
    label: capitalize(t(`grammar.shortDegrees.${value}`)),
  }));
  return (
    <>
      {isComparable ? (
        <Comparison lemma={entry.lemma} {...formsProps} />
      ) : (
        <Notice text={t('entry.adjective.notComparable')} />
      )}
      <GovernmentSection lemma={entry.lemma} government={government} />
      <Usage entry={entry} />
      {isComparable && (
        <Section title={t('entry.declension')}>
          <SegmentedControl
            label={t('entry.declension')}
            options={options}
            value={degree}
            onChange={setDegree}
          />
        </Section>
      )}
      {isIndeclinable && degree === 'positive' ? (
        <Notice text={t('entry.adjective.indeclinable')} />
      ) : (
        <AdjectiveTables degree={degree} {...formsProps} />
      )}
    </>
  );
}
