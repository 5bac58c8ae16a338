export * from './rule';
export * from './schengen-area';
export * from './scope';
export * from './status';
