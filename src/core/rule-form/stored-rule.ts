import { z } from 'zod';
import { FIRST_DAY, LAST_DAY, TYPED_DATE_PROBLEM } from '../calendar';
import { BUILT_IN_RULES, type BuiltInKind, type Rule } from '../rules';
import { UK_THRESHOLDS } from '../uk-srt';
import { OWN_KINDS, OWN_WINDOWS, RULE_FIELDS, checkDateOrder } from './fields';

const day = z
  .int(TYPED_DATE_PROBLEM)
  .min(FIRST_DAY, TYPED_DATE_PROBLEM)
  .max(LAST_DAY, TYPED_DATE_PROBLEM);

const choices = {
  limitDays: RULE_FIELDS.limitDays,
  warnAtDaysLeft: RULE_FIELDS.warnAtDaysLeft,
  enabled: z.boolean(),
  lastAlertLevel: z.enum(['none', 'warning', 'exceeded']),
};

const BUILT_IN_KINDS = Object.keys(BUILT_IN_RULES) as BuiltInKind[];

/** Its definition comes with the release; only the choices are taken. */
const builtInRule = z
  .object({ kind: z.enum(BUILT_IN_KINDS), ...choices })
  .refine(
    ({ kind, limitDays }) =>
      kind !== 'uk_srt' || UK_THRESHOLDS.includes(limitDays),
    { path: ['limitDays'], message: `Choose ${UK_THRESHOLDS.join(', ')}.` },
  )
  .transform(({ limitDays, ...chosen }): Rule => {
    const rule = { ...BUILT_IN_RULES[chosen.kind], ...chosen };
    return rule.kind === 'uk_srt' ? { ...rule, limitDays } : rule;
  });

const ownRule = z
  .object({
    id: z
      .string()
      .min(1)
      .max(64)
      .refine(id => !(id in BUILT_IN_RULES), 'This id is a built-in rule.'),
    kind: z.enum(OWN_KINDS),
    name: RULE_FIELDS.name,
    countries: RULE_FIELDS.countries,
    windowType: z.enum(OWN_WINDOWS),
    rollingDays: RULE_FIELDS.rollingDays.nullable(),
    fixedStart: day.nullable(),
    fixedEnd: day.nullable(),
    ...choices,
  })
  .refine(
    ({ windowType, rollingDays, fixedStart, fixedEnd }) =>
      (windowType === 'rolling') === (rollingDays !== null) &&
      (windowType === 'fixed') === (fixedStart !== null) &&
      (windowType === 'fixed') === (fixedEnd !== null),
    { path: ['windowType'], message: 'The window does not match its type.' },
  )
  .superRefine(checkDateOrder);

/** A rule of any kind, with its dates as Days. */
export const storedRuleSchema: z.ZodType<Rule> = z.discriminatedUnion('kind', [
  builtInRule,
  ownRule,
]);
