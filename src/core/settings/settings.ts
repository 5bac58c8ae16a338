import { z } from 'zod';
import { isCountryCode } from '../countries';

export const MAX_LEAD_DAYS = 730;

export const preferencesSchema = z.object({
  homeCountry: z.string().refine(isCountryCode).nullable(),
  /** 0 is Sunday. */
  weekStart: z.number().int().min(0).max(6),
  theme: z.enum(['dark', 'light', 'system']),
  docLeadDays: z.array(z.number().int().min(0).max(MAX_LEAD_DAYS)),
  notifyLimits: z.boolean(),
  notifyDocs: z.boolean(),
});

/** The settings that the traveller chooses, and that a backup carries. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface Entitlement {
  readonly isPro: boolean;
  readonly proLicenseKey: string | null;
  readonly proCheckedAt: string | null;
}

export interface Settings extends Preferences, Entitlement {
  readonly disclaimerAcceptedAt: string | null;
}

/** "UK resident in any of the three tax years before?", by tax year. */
export type UkAnswers = Readonly<Partial<Record<number, boolean>>>;

export const DEFAULT_SETTINGS: Settings = {
  homeCountry: null,
  weekStart: 1,
  theme: 'dark',
  docLeadDays: [180, 90, 30, 7],
  notifyLimits: true,
  notifyDocs: true,
  disclaimerAcceptedAt: null,
  isPro: false,
  proLicenseKey: null,
  proCheckedAt: null,
};
