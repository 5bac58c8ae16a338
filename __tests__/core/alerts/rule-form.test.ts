import { parseIso } from '../../../src/core/calendar';
import {
  NEW_WATCHLIST,
  ruleFormOf,
  ruleFormSchema,
  storedRuleSchema,
} from '../../../src/core/rule-form';
import { BUILT_IN_RULES } from '../../../src/core/rules';

const typed = changes =>
  ruleFormSchema.safeParse({
    ...NEW_WATCHLIST,
    name: 'Thailand',
    countries: ['TH'],
    ...changes,
  });

const problems = ({ error }) =>
  error?.issues.map(issue => `${issue.path[0]}: ${issue.message}`) ?? [];

const stored = changes => ({
  ...typed(changes).data,
  id: 'own',
  enabled: true,
  lastAlertLevel: 'none',
});

const FIXED = {
  windowType: 'fixed',
  fixedStart: '2027-03-01',
  fixedEnd: '2027-08-31',
};

test('a watchlist defaults to 183 days in the calendar year', () => {
  expect(typed({ name: ' Thailand ', rollingDays: 'left over' }).data).toEqual({
    kind: 'watchlist',
    name: 'Thailand',
    countries: ['TH'],
    limitDays: 183,
    windowType: 'calendar_year',
    rollingDays: null,
    fixedStart: null,
    fixedEnd: null,
    warnAtDaysLeft: 10,
  });
});

test.each([
  ['limitDays', ['', '0', '367', '1.5', '1e2', '-3'], /from 1 to 366/, {}],
  ['warnAtDaysLeft', ['', ' ', '91', '-1'], /from 0 to 90/, {}],
  ['name', ['', '  ', 'x'.repeat(61)], /1 to 60 characters/, {}],
  ['countries', [[]], /at least one/, {}],
  ['rollingDays', ['', '0', '3661'], /1 to 3660/, { windowType: 'rolling' }],
  [
    'rollingDays',
    ['182', '183'],
    /longer than the limit/,
    { windowType: 'rolling' },
  ],
  ['fixedStart', ['', '2027-02-30'], /date/, FIXED],
  ['fixedEnd', ['2027-02-28'], /before the start/, FIXED],
])('%s refuses %j', (field, values, message, others) => {
  for (const value of values) {
    const found = problems(typed({ ...others, [field]: value }));
    expect(found).toEqual([expect.stringMatching(`^${field}: `)]);
    expect(found[0]).toMatch(message);
  }
});

test.each([
  { limitDays: '366', warnAtDaysLeft: '90' },
  { limitDays: '1', warnAtDaysLeft: '0', name: 'x'.repeat(60) },
  { windowType: 'rolling', rollingDays: '184' },
  FIXED,
])('%j can be stored and edited again', changes => {
  const rule = stored(changes);
  expect(storedRuleSchema.parse(rule)).toEqual(rule);
  expect(ruleFormSchema.parse(ruleFormOf(rule))).toEqual(typed(changes).data);
});

test.each([
  { id: 'schengen' },
  { kind: 'visa' },
  { limitDays: 367 },
  { countries: ['ZZ'] },
  { windowType: 'spt' },
  { windowType: 'rolling' },
  { fixedEnd: null },
  { fixedEnd: parseIso('2027-02-28') },
])('a stored rule cannot have %j', changes => {
  const rule = { ...stored(FIXED), ...changes };
  expect(storedRuleSchema.safeParse(rule).success).toBe(false);
});

test('a stored built-in rule keeps only its choices', () => {
  const { schengen, uk_srt: uk } = BUILT_IN_RULES;
  expect(
    storedRuleSchema.parse({ ...schengen, limitDays: 200, enabled: false }),
  ).toEqual({ ...schengen, enabled: false });
  expect(storedRuleSchema.parse({ ...uk, limitDays: 91 }).limitDays).toBe(91);
  expect(storedRuleSchema.safeParse({ ...uk, limitDays: 92 }).success).toBe(
    false,
  );
});
