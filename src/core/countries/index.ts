export * from './countries';
export * from './search';
