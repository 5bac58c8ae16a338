export * from './backup';
export * from './envelope';
export * from './passphrase';
