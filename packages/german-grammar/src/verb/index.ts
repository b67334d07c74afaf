export * from './infinitives';
export * from './stems';
export * from './verbParts';
