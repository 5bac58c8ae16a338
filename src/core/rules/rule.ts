import type { Day } from '../calendar';
import type { CountryCode } from '../countries';

export type BuiltInKind = 'schengen' | 'us_spt' | 'uk_srt';
export type OwnKind = 'watchlist' | 'custom';
export type RuleKind = BuiltInKind | OwnKind;

export type WindowType =
  | 'rolling'
  | 'calendar_year'
  | 'uk_tax_year'
  | 'fixed'
  | 'spt';

export type AlertLevel = 'none' | 'warning' | 'exceeded';

export interface Rule {
  /** A built-in rule's id is its kind. */
  readonly id: string;
  readonly kind: RuleKind;
  readonly name: string;
  /** Empty for Schengen, whose members come with each release. */
  readonly countries: readonly CountryCode[];
  readonly limitDays: number;
  readonly windowType: WindowType;
  readonly rollingDays: number | null;
  readonly fixedStart: Day | null;
  readonly fixedEnd: Day | null;
  readonly warnAtDaysLeft: number;
  readonly enabled: boolean;
  readonly lastAlertLevel: AlertLevel;
}

export const DEFAULT_WARN_AT_DAYS_LEFT = 10;

const BUILT_IN_DEFAULTS = {
  rollingDays: null,
  fixedStart: null,
  fixedEnd: null,
  warnAtDaysLeft: DEFAULT_WARN_AT_DAYS_LEFT,
  enabled: true,
  lastAlertLevel: 'none',
} as const;

export const BUILT_IN_RULES: Readonly<Record<BuiltInKind, Rule>> = {
  schengen: {
    ...BUILT_IN_DEFAULTS,
    id: 'schengen',
    kind: 'schengen',
    name: 'Schengen 90/180',
    countries: [],
    limitDays: 90,
    windowType: 'rolling',
    rollingDays: 180,
  },
  us_spt: {
    ...BUILT_IN_DEFAULTS,
    id: 'us_spt',
    kind: 'us_spt',
    name: 'US Substantial Presence',
    countries: ['US'],
    limitDays: 183,
    windowType: 'spt',
  },
  uk_srt: {
    ...BUILT_IN_DEFAULTS,
    id: 'uk_srt',
    kind: 'uk_srt',
    name: 'UK Statutory Residence',
    countries: ['GB'],
    limitDays: 183,
    windowType: 'uk_tax_year',
  },
};

/** True for the watchlists and custom rules that the traveller made. */
export function isOwnRule(rule: Rule): boolean {
  return rule.kind === 'watchlist' || rule.kind === 'custom';
}
