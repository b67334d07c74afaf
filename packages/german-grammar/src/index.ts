export * from './categories';
export * from './wordClasses';
export * from './verb';
