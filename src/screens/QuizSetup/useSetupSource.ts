import { useSetting } from '../../hooks/useSettings';
import { useFocusedUserQuery } from '../../hooks/useUserData';
import { countSourceNouns } from '../../quiz/quizSources';
import type { QuizSource } from '../../quiz/types';

/** Returns the source that the settings select. */
export function useSetupSource(): QuizSource {
  const kind = useSetting('quizSourceKind');
  const cefr = useSetting('quizLevel');
  const category = useSetting('quizCategory') ?? '';
  switch (kind) {
    case 'cefr':
      return { kind, cefr };
    case 'category':
      return { kind, category };
    default:
      return { kind };
  }
}

export function useSourceCount(source: QuizSource): number | undefined {
  return useFocusedUserQuery(['sourceCount', source], (context) =>
    countSourceNouns(context, source),
  ).data;
}
