import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDescribeForm } from '../../hooks/useDescribeForm';
import { createI18n } from '../../i18n/createI18n';

const i18n = createI18n('en');

function EnglishProvider({ children }: PropsWithChildren): ReactElement {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

test.each([
  ['preterite.ich', 'Präteritum'],
  ['participle2', 'Partizip II'],
  ['dative.plural', 'dative plural'],
  ['nominative.plural', 'plural'],
  ['dative', 'dative'],
  ['pronominal.nominative.neuter', 'nominative neuter'],
  ['strong.dative.masculine', 'declined form'],
  ['superlative.weak.dative.plural', 'superlative'],
  ['contraction.dem', 'contraction'],
])('describes %s as "%s"', (formKey, expectedDescription) => {
  const { result } = renderHook(useDescribeForm, { wrapper: EnglishProvider });

  expect(result.current(formKey)).toBe(expectedDescription);
});
