export { MAX_IMPORT_BYTES, checkImportSize } from './limits';
export * from './plan';
export * from './question';
export * from './sheet';
