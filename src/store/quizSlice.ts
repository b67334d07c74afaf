import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Gender } from '@wortfarbe/german-grammar';
import type { LoadedQuiz } from '../quiz/quizLifecycle';

export interface ActiveQuiz extends LoadedQuiz {
  /** The question on screen. It equals the question count once the quiz is over. */
  questionIndex: number;
}

const quizSlice = createSlice({
  name: 'quiz',
  initialState: null as ActiveQuiz | null,
  reducers: {
    quizLoaded: (_state, { payload }: PayloadAction<LoadedQuiz>) => ({
      ...payload,
      questionIndex: payload.quiz.answers.length,
    }),
    /** Ignored when the question on screen already has an answer. */
    questionAnswered(state, { payload }: PayloadAction<{ chosen: Gender; answeredAt: number }>) {
      const noun = state?.nouns.find(
        ({ id }) => id === state.quiz.questionIds[state.questionIndex],
      );
      if (state && noun && state.quiz.answers.length === state.questionIndex) {
        state.quiz.answers.push({
          ...payload,
          entryId: noun.id,
          isCorrect: noun.genders.includes(payload.chosen),
        });
      }
    },
    /** Ignored when the question on screen has no answer. */
    questionAdvanced(state) {
      if (state) {
        state.questionIndex = state.quiz.answers.length;
      }
    },
  },
});

export const { quizLoaded, questionAnswered, questionAdvanced } = quizSlice.actions;
export const quizReducer = quizSlice.reducer;
