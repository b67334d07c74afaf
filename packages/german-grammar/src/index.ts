export * from './categories';
export * from './wordClasses';
