export * from './ApiError';
export * from './authClient';
export * from './networkConnection';
export * from './SessionClient';
export * from './subscribeToChanges';
export * from './types';
