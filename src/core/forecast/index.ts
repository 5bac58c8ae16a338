export * from './breach';
export * from './longest-stay';
export * from './meter';
export * from './rolling';
export * from './summary';
