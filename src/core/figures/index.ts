export * from './draft-effects';
export * from './meter-for';
export * from './outlook';
export * from './rule-summary';
export * from './stay-shares';
