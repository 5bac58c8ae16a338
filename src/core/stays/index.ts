export * from './stay';
