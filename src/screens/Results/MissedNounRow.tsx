import type { QuizNoun } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { EntryRow } from '../../components/EntryRow';
import { StarButton } from '../../components/StarButton';
import { useAnswerExplanation } from '../../hooks/useAnswerExplanation';
import type { QuizAnswer } from '../../quiz/types';

export function MissedNounRow({
  noun,
  answer,
}: {
  noun: QuizNoun;
  answer: QuizAnswer;
}): ReactElement {
  return (
    <EntryRow
      entry={noun}
      note={useAnswerExplanation(noun, answer)}
      action={<StarButton entry={noun} />}
    />
  );
}
