import { formatDay } from '../calendar';
import { ruleSummary } from '../figures';
import type { History } from '../history';
import { coversCountry, type Rule } from '../rules';
import { purposeOf } from '../wording';
import { datedAlert, type PlannedAlert } from './alert';
import { subjectOf } from './limit-text';

/**
 * A booked trip can need the open stay to end while the status is still ok, so
 * that date gets its own warning, and a reminder on the day.
 */
export function planTripAlerts(history: History, rule: Rule): PlannedAlert[] {
  const { openStay, today } = history;
  if (openStay === null || !coversCountry(rule, openStay.countryCode)) {
    return [];
  }
  const summary = ruleSummary(history, rule, {});
  const { departure, limit } = summary.safeUntil;
  if (
    !summary.openStay ||
    departure === null ||
    limit.kind !== 'trip' ||
    limit.alreadyBroken
  ) {
    return [];
  }
  return [...new Set([departure - rule.warnAtDaysLeft, departure])]
    .filter(day => day > today)
    .map(day => ({
      ...datedAlert({ sourceType: 'rule', sourceId: rule.id }, 'leave_by', day),
      title: `${subjectOf(rule)}: Leave by ${formatDay(departure)}`,
      body: `That is the last day ${purposeOf(rule, limit)}.`,
    }));
}
