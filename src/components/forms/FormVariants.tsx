import type { MarkedForm } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { GermanText } from '../Text';
import { renderFormSpans, type EndingColor } from './renderFormSpans';

interface FormVariantsProps {
  variants: MarkedForm[];
  /** Already multiplied by the font scale. */
  fontSize: number;
  endingColor?: EndingColor;
}

/** One line for each variant, the preferred one in ink. A dash stands for a missing form. */
export function FormVariants({ variants, fontSize, endingColor }: FormVariantsProps): ReactElement {
  if (variants.length === 0) {
    return (
      <GermanText size={fontSize} hasFixedSize color="textMuted">
        –
      </GermanText>
    );
  }
  return (
    <>
      {variants.map((form, index) => (
        <GermanText
          key={index}
          size={fontSize}
          hasFixedSize
          color={index === 0 ? 'text' : 'textMuted'}
        >
          {renderFormSpans(form, endingColor)}
        </GermanText>
      ))}
    </>
  );
}
