export * from './breach';
export * from './date-meter';
export * from './longest-stay';
export * from './meter';
export * from './periods';
export * from './rolling';
export * from './summary';
