export * from './conjugateVerb';
export { getConjugationClass } from './conjugationClass';
export * from './formKeys';
export * from './infinitives';
export { appendDentalEnding, getVerbStem } from './stems';
export * from './verbParts';
export * from './verbSearchForms';
