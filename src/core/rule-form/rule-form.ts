import { z } from 'zod';
import { requiredTypedDate, typedDateOf } from '../calendar';
import { DEFAULT_WARN_AT_DAYS_LEFT, type Rule } from '../rules';
import { OWN_KINDS, OWN_WINDOWS, RULE_FIELDS, checkDateOrder } from './fields';

/** What the editor decides about a watchlist or a custom rule. */
export type RuleDraft = Omit<Rule, 'id' | 'enabled' | 'lastAlertLevel'>;

function typedDays(range: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .pipe(range);
}

/** The fields of the other windows keep their text, and are not read. */
const unused = z.string().transform(() => null);

const anyWindow = z.object({
  kind: z.enum(OWN_KINDS),
  name: RULE_FIELDS.name,
  countries: RULE_FIELDS.countries,
  limitDays: typedDays(RULE_FIELDS.limitDays),
  warnAtDaysLeft: typedDays(RULE_FIELDS.warnAtDaysLeft),
  rollingDays: unused,
  fixedStart: unused,
  fixedEnd: unused,
});

export const ruleFormSchema = z.discriminatedUnion('windowType', [
  anyWindow.extend({ windowType: z.literal('calendar_year') }),
  anyWindow
    .extend({
      windowType: z.literal('rolling'),
      rollingDays: typedDays(RULE_FIELDS.rollingDays),
    })
    // A window that cannot hold more than the limit could never be broken.
    .refine(({ limitDays, rollingDays }) => rollingDays > limitDays, {
      path: ['rollingDays'],
      message:
        'The window must be longer than the limit, or no stay could break it. For a single visit, use fixed dates that run past the last allowed day.',
      when: ({ issues }) => issues.length === 0,
    }),
  anyWindow
    .extend({
      windowType: z.literal('fixed'),
      fixedStart: requiredTypedDate,
      fixedEnd: requiredTypedDate,
    })
    .superRefine(checkDateOrder),
]) satisfies z.ZodType<RuleDraft>;

export type RuleForm = z.input<typeof ruleFormSchema>;

export const NEW_WATCHLIST: RuleForm = {
  kind: 'watchlist',
  name: '',
  countries: [],
  limitDays: '183',
  windowType: 'calendar_year',
  rollingDays: '',
  fixedStart: '',
  fixedEnd: '',
  warnAtDaysLeft: String(DEFAULT_WARN_AT_DAYS_LEFT),
};

export function ruleFormOf(rule: Rule): RuleForm {
  return {
    kind: z.enum(OWN_KINDS).parse(rule.kind),
    name: rule.name,
    countries: [...rule.countries],
    limitDays: String(rule.limitDays),
    windowType: z.enum(OWN_WINDOWS).parse(rule.windowType),
    rollingDays: String(rule.rollingDays ?? ''),
    fixedStart: typedDateOf(rule.fixedStart),
    fixedEnd: typedDateOf(rule.fixedEnd),
    warnAtDaysLeft: String(rule.warnAtDaysLeft),
  };
}
