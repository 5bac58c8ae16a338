import type { Rule } from '../../core/rules';
import type { Settings, UkAnswers } from '../../core/settings';
import type { Stay } from '../../core/stays';
import type { Database } from './database';
import { readRules } from './rule-table';
import { readSettings, readUkAnswers } from './settings-table';
import { readStays } from './stay-table';

/** All that is stored outside the vault. */
export interface TravelRecord {
  readonly stays: readonly Stay[];
  readonly rules: readonly Rule[];
  readonly settings: Settings;
  readonly ukAnswers: UkAnswers;
}

export async function readTravelRecord(
  database: Database,
): Promise<TravelRecord> {
  const [stays, rules, settings, ukAnswers] = await Promise.all([
    readStays(database),
    readRules(database),
    readSettings(database),
    readUkAnswers(database),
  ]);
  return { stays, rules, settings, ukAnswers };
}
