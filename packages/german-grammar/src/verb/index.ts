export * from './verbParts';
