import type { Language } from '@wortfarbe/dictionary';
import { Children, createContext, useContext, type ReactNode } from 'react';
import { useTextScale } from '../theme';
import { copySoftHyphens, hyphenateLongWords } from '../utils/softHyphens';

const ZERO_WIDTH_SPACE = '\u200b';

/** The lemma that a screen is about. Its soft hyphens also apply to its forms on that screen. */
export const HyphenatedLemmaContext = createContext('');

/** Returns a function that lets large text break inside long words and before the @ of an address. */
export function useAddLineBreaks(language: Language): (text: string) => string {
  const { isStacked } = useTextScale();
  const hyphenatedLemma = useContext(HyphenatedLemmaContext);
  return (text) => {
    if (!isStacked) {
      return text;
    }
    if (text.includes('@')) {
      return text.replaceAll('@', `${ZERO_WIDTH_SPACE}@`);
    }
    return language === 'de' ? copySoftHyphens(hyphenatedLemma, text) : hyphenateLongWords(text);
  };
}

/** Adds those line breaks to the strings among `children`. */
export function useLineBreaks(children: ReactNode, language: Language): ReactNode {
  const addLineBreaks = useAddLineBreaks(language);
  return Children.map(children, (child) =>
    typeof child === 'string' ? addLineBreaks(child) : child,
  );
}
