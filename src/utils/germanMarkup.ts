interface TextSpan {
  text: string;
  isGerman: boolean;
}

/** Splits localised text at its German parts, which are written in square brackets. */
export function splitGermanSpans(text: string): TextSpan[] {
  return text
    .split(/\[([^\]]+)\]/)
    .map((part, index) => ({ text: part, isGerman: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

export function removeGermanMarkup(text: string): string {
  return splitGermanSpans(text)
    .map((span) => span.text)
    .join('');
}
