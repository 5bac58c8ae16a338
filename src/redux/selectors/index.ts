export * from './record-selectors';
