// What the phone's notification centre holds, and rules to fill it with.
import { isoOf, localDayAt } from '../../src/core/calendar';

export const phone = require('@notifee/react-native');

function line({ at, title }) {
  const time = new Date(at).toTimeString().slice(0, 5);
  return `${isoOf(localDayAt(at))} ${time} ${title}`;
}

/** Each as "2027-01-19 09:00 Title", in the phone's time zone. */
export const pending = () => phone.__pending().map(line);
export const delivered = () => phone.__delivered().map(line);

/** 20 days of Thailand in a calendar year, with a warning at 5. */
export function ownRule(changes = {}) {
  return {
    id: 'visa',
    kind: 'custom',
    name: 'Thai visa',
    countries: ['TH'],
    limitDays: 20,
    windowType: 'calendar_year',
    rollingDays: null,
    fixedStart: null,
    fixedEnd: null,
    warnAtDaysLeft: 5,
    enabled: true,
    lastAlertLevel: 'none',
    ...changes,
  };
}
