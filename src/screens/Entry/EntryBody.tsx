import type { ReactElement } from 'react';
import { AdjectiveBody } from './adjective/AdjectiveBody';
import { AdjectiveTables } from './adjective/AdjectiveTables';
import { Comparison } from './adjective/Comparison';
import { NounBody } from './noun/NounBody';
import { PronounBody } from './pronoun/PronounBody';
import type { BodyProps } from './types';
import { PrepositionBody } from './uninflected/PrepositionBody';
import { WordOrder } from './uninflected/WordOrder';
import { Usage } from './Usage';
import { VerbBody } from './verb/VerbBody';

/** The sections that depend on the word type. */
export function EntryBody({ entry, ...formsProps }: BodyProps): ReactElement {
  switch (entry.wordType) {
    case 'noun':
      return <NounBody entry={entry} {...formsProps} />;
    case 'verb':
      return <VerbBody entry={entry} {...formsProps} />;
    case 'adjective':
      return <AdjectiveBody entry={entry} {...formsProps} />;
    case 'pronoun':
    case 'article':
    case 'question':
      return <PronounBody entry={entry} {...formsProps} />;
    case 'preposition':
      return <PrepositionBody entry={entry} {...formsProps} />;
    case 'conjunction':
      return (
        <>
          <WordOrder wordOrder={entry.grammar.wordOrder} />
          <Usage entry={entry} />
        </>
      );
    case 'adverb':
      return (
        <>
          <Usage entry={entry} />
          {entry.grammar.comparison && <Comparison lemma={entry.lemma} {...formsProps} />}
        </>
      );
    case 'number':
      return (
        <>
          <Usage entry={entry} />
          {entry.grammar.kind === 'ordinal' && (
            <AdjectiveTables degree="positive" {...formsProps} />
          )}
        </>
      );
    case 'particle':
    case 'interjection':
      return <Usage entry={entry} />;
  }
}
