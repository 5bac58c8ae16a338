export * from './Flag';
export * from './Glyph';
