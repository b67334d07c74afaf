import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { accountReducer } from './accountSlice';
import { quizReducer } from './quizSlice';
import { settingsReducer } from './settingsSlice';

const rootReducer = combineReducers({
  account: accountReducer,
  quiz: quizReducer,
  settings: settingsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(preloadedState: Partial<RootState>): AppStore {
  return configureStore({ reducer: rootReducer, preloadedState });
}
