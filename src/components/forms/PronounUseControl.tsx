import { PRONOMINAL_KEY_PREFIX } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../SegmentedControl';

interface PronounUseControlProps {
  keyPrefix: string;
  onChange: (keyPrefix: string) => void;
}

/** Switches between the forms before a noun and those that stand alone. */
export function PronounUseControl({ keyPrefix, onChange }: PronounUseControlProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: '', label: t('entry.pronoun.beforeNoun') },
    { value: PRONOMINAL_KEY_PREFIX, label: t('entry.pronoun.standingAlone') },
  ];
  return (
    <SegmentedControl
      label={t('entry.usage')}
      options={options}
      value={keyPrefix}
      onChange={onChange}
    />
  );
}
