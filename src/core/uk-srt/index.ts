export * from './midnights';
export * from './prior-residence';
export * from './tax-year';
export * from './ties';
