import type { FormSegment, MarkedForm } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { Span, type TextColor } from '../Text';

/** `gender` colours an ending by its gender, and leaves a plural ending in ink. */
export type EndingColor = 'accent' | 'gender';

function getSegmentColor(
  { role, gender }: FormSegment,
  endingColor: EndingColor,
): TextColor | undefined {
  return role === 'article' || endingColor === 'gender' ? gender : 'accent';
}

/**
 * A form with what changes in it marked. The subject is left out. Goes inside a GermanText, which
 * measures these spans and could not see into a component.
 */
export function renderFormSpans(
  form: MarkedForm,
  endingColor: EndingColor = 'accent',
): ReactElement {
  return (
    <>
      {form
        .filter((segment) => segment.role !== 'subject')
        .map((segment, index) =>
          segment.role === 'plain' ? (
            <Span key={index}>{segment.text}</Span>
          ) : (
            <Span
              key={index}
              color={getSegmentColor(segment, endingColor)}
              weight={segment.role === 'article' && endingColor === 'accent' ? undefined : 'bold'}
            >
              {segment.text}
            </Span>
          ),
        )}
    </>
  );
}
