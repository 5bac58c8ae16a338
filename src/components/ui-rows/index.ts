export * from './FactRow';
export * from './MenuRow';
export * from './OptionList';
export * from './OptionRow';
export * from './ShortList';
export * from './SwitchRow';
export * from './SwitchTrack';
export * from './Table';
