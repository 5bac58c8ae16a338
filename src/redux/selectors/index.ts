export * from './record-selectors';
export * from './figure-selectors';
