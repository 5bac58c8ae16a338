export * from './ConfirmSheet';
export * from './DiscardSheet';
export * from './OptionMenuRow';
export * from './OptionSheet';
export * from './Sheet';
export * from './SheetPanel';
