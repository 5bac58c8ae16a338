import { z } from 'zod';
import { isoOf, parseIso, type Day } from '../calendar';
import { storedRuleSchema } from '../rule-form';
import type { Rule } from '../rules';
import {
  preferencesSchema,
  type Preferences,
  type UkAnswers,
} from '../settings';
import {
  compareStays,
  stayDraftSchema,
  type Stay,
  type StayDraft,
} from '../stays';
import { damagedBackup, parseBackupJson } from './envelope';

export interface Backup {
  readonly madeOn: Day;
  /** Oldest first. */
  readonly stays: readonly Stay[];
  readonly rules: readonly Rule[];
  readonly preferences: Preferences;
  readonly ukAnswers: UkAnswers;
}

const DATE_KEYS = new Set([
  'madeOn',
  'arrival',
  'departure',
  'fixedStart',
  'fixedEnd',
]);

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

// How stays fit together, and where an exemption applies, are for the editor to
// judge: those rules can change, and a log that was once stored must still open.
const staySchema = z
  .object({
    ...stayDraftSchema.shape,
    id: z.string().min(1).max(64),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    ({ arrival, departure }) => departure === null || departure >= arrival,
  );

const backupSchema = z.object({
  madeOn: z.int(),
  stays: z.array(staySchema).refine(hasUniqueIds),
  rules: z.array(storedRuleSchema).refine(hasUniqueIds),
  preferences: preferencesSchema,
  ukAnswers: z.record(z.string().regex(/^\d{4}$/), z.boolean()),
});

/** JSON with ISO dates. Of the settings it keeps only the preferences. */
export function writeBackup(backup: Backup): string {
  return JSON.stringify(
    {
      ...backup,
      // The new phone has not been warned yet.
      rules: backup.rules.map(rule => ({ ...rule, lastAlertLevel: 'none' })),
      preferences: preferencesSchema.parse(backup.preferences),
    },
    (key, value) =>
      DATE_KEYS.has(key) && value !== null ? isoOf(value) : value,
  );
}

/** Throws a Refusal for a value that the app cannot store. */
export function readBackup(json: string): Backup {
  const parsed = backupSchema.safeParse(
    parseBackupJson(json, (key, value) =>
      // NaN fails the schema; null would be taken for an open stay.
      DATE_KEYS.has(key) && value !== null
        ? parseIso(String(value)) ?? NaN
        : value,
    ),
  );
  if (!parsed.success) {
    throw damagedBackup(
      `at ${parsed.error.issues[0].path.join('.') || 'its start'}`,
    );
  }
  const backup = parsed.data;
  backup.stays.sort(compareStays);
  return backup;
}

/** How many of the log's stays a restore would remove or change. */
export function staysLostTo(backup: Backup, log: readonly StayDraft[]): number {
  const contentOf = (stay: StayDraft): string =>
    [
      stay.countryCode,
      stay.arrival,
      stay.departure,
      stay.exemption,
      stay.note,
    ].join();
  const kept = new Set(backup.stays.map(contentOf));
  return log.filter(stay => !kept.has(contentOf(stay))).length;
}
