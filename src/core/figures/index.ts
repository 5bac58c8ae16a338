export * from './draft-effects';
export * from './outlook';
export * from './rule-summary';
export * from './stay-shares';
