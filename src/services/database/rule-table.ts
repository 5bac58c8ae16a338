import { isoOf } from '../../core/calendar';
import { BUILT_IN_RULES, isOwnRule, type Rule } from '../../core/rules';
import type { Database } from './database';
import { dayColumn, upsertSql, type Statement } from './sql';

interface RuleRow extends Omit<Rule, 'countries' | 'enabled'> {
  countries: string;
  enabled: number;
}

const UPSERT = upsertSql('rules', [
  'id',
  'kind',
  'name',
  'countries',
  'limit_days',
  'window_type',
  'rolling_days',
  'fixed_start',
  'fixed_end',
  'warn_at_days_left',
  'enabled',
  'last_alert_level',
]);

/** The built-in rules, then the traveller's own in the order they were made. */
export async function readRules(database: Database): Promise<Rule[]> {
  const rows = await database.read<RuleRow>(
    `SELECT id, kind, name, countries, limit_days AS limitDays,
      window_type AS windowType, rolling_days AS rollingDays,
      ${dayColumn('fixed_start')} AS fixedStart, ${dayColumn(
      'fixed_end',
    )} AS fixedEnd,
      warn_at_days_left AS warnAtDaysLeft, enabled, last_alert_level AS lastAlertLevel
    FROM rules ORDER BY rowid`,
  );
  const stored: Rule[] = rows.map(row => ({
    ...row,
    countries: JSON.parse(row.countries),
    enabled: row.enabled === 1,
  }));
  // A built-in rule's definition comes with the release; only choices are kept.
  const builtIn = Object.values(BUILT_IN_RULES).map(rule => {
    const { enabled, limitDays, warnAtDaysLeft, lastAlertLevel } =
      stored.find(({ id }) => id === rule.id) ?? rule;
    return {
      ...rule,
      enabled,
      limitDays: rule.kind === 'uk_srt' ? limitDays : rule.limitDays,
      warnAtDaysLeft,
      lastAlertLevel,
    };
  });
  return [...builtIn, ...stored.filter(isOwnRule)];
}

export function saveRuleStatement(rule: Rule): Statement {
  return {
    sql: UPSERT,
    params: [
      rule.id,
      rule.kind,
      rule.name,
      JSON.stringify(rule.countries),
      rule.limitDays,
      rule.windowType,
      rule.rollingDays,
      rule.fixedStart === null ? null : isoOf(rule.fixedStart),
      rule.fixedEnd === null ? null : isoOf(rule.fixedEnd),
      rule.warnAtDaysLeft,
      Number(rule.enabled),
      rule.lastAlertLevel,
    ],
  };
}

export function deleteRuleStatement(id: string): Statement {
  return { sql: 'DELETE FROM rules WHERE id = ?', params: [id] };
}
