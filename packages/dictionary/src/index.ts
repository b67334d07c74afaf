export * from './classifications';
export * from './database';
export * from './entries/types';
export * from './quiz/types';
export * from './search/types';
