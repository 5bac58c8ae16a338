export * from './ErrorLine';
export * from './Heading';
export * from './Lines';
export * from './Words';
