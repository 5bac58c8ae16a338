export * from './ErrorLine';
export * from './Heading';
export * from './Words';
