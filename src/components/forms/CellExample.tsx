import type { Example } from '@wortfarbe/dictionary';
import { CASES, COLUMNS, type MarkedForm } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapitalize } from '../../hooks/useCapitalize';
import { findKeyPart } from '../../utils/formKeys';
import { CASE_QUESTIONS } from '../../utils/grammarTerms';
import { ExampleSentence } from '../ExampleSentence';
import { renderFormSpans } from './renderFormSpans';

/** Gives the segments of `form` the spelling of `text`, which may start a sentence. */
function applySpelling(form: MarkedForm, text: string): MarkedForm {
  let endIndex = 0;
  return form.map((segment) => {
    endIndex += segment.text.length;
    return { ...segment, text: text.slice(endIndex - segment.text.length, endIndex) };
  });
}

interface CellExampleProps {
  formKey: string;
  /** The variant that `example` marks. */
  form: MarkedForm;
  example: Example;
}

/** The case of a pronoun's table cell and its example sentence. Goes inside a card. */
export function CellExample({ formKey, form, example }: CellExampleProps): ReactElement {
  const { t } = useTranslation();
  const capitalize = useCapitalize();
  const grammaticalCase = findKeyPart(formKey, CASES);
  const column = findKeyPart(formKey, COLUMNS);
  const captionParts = [
    grammaticalCase && capitalize(t(`grammar.cases.${grammaticalCase}`)),
    column && t(`grammar.columns.${column}`),
    grammaticalCase && `[${CASE_QUESTIONS[grammaticalCase]}]`,
  ];
  return (
    <ExampleSentence
      example={example}
      caption={captionParts.filter(Boolean).join(' · ')}
      renderMark={(text) => renderFormSpans(applySpelling(form, text), 'gender')}
    />
  );
}
