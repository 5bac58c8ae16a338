export * from './citizens';
export * from './rule';
export * from './schengen-area';
export * from './status';
