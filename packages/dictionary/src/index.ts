export * from './classifications';
export * from './database';
export { listArticleRules, loadArticleRule } from './entries/articleRules';
export { listCategories, listCategoryNouns } from './entries/categories';
export { loadEntriesOfType, loadEntry, type EntryWithGrammar } from './entries/loadEntry';
export { loadEntryRecords, type EntryRecord } from './entries/loadEntryRecords';
export { listIdsAlphabetically, loadEntrySummaries } from './entries/summaries';
export * from './entries/types';
export * from './quiz/quizNouns';
export { sampleWithoutRepetition } from './quiz/sampling';
export * from './quiz/types';
export * from './schema';
export { matchEntries, parseQueries } from './search/matchEntries';
export { searchEntries } from './search/searchEntries';
export * from './search/types';
export { foldText } from './text/foldText';

// What the builder shares with the queries.
export type { Annotations } from './entries/details';
export type { ObjectTemplate } from './entries/storedObjects';
export { getQuizEligibility } from './entries/summaries';
export { textKeys } from './entries/texts';
export { encodeFacets, type Facet } from './facets';
export { getLanguageId } from './languageIds';
export { COMPOUND_ROLES, type CompoundRole } from './search/splitCompound';
export { getLetterMask } from './text/editDistance';
export { removeSpaces } from './text/foldText';
export * from './text/indexKeys';
export { getSpellingPrefix } from './text/spellingPrefix';
