export * from './formula';
export * from './us-spt';
