export * from './Badge';
export * from './EmptyState';
export * from './Meter';
export * from './Notice';
export * from './Panel';
export * from './RuleCard';
export * from './StripedCard';
