export * from './batch';
export * from './conflicts';
export * from './draft-schema';
export * from './edit';
export * from './finder';
export * from './order';
export * from './overlap';
export * from './stay';
