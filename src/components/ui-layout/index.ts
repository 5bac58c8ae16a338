export * from './Column';
export * from './Page';
export * from './Row';
export * from './Section';
export * from './TitleBar';
