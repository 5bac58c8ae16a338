import React from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import {
  DateField,
  OptionField,
  TextField,
  type Option,
} from '../../components';
import type { RuleDraft, RuleForm } from '../../core/rule-form';
import { useStoreValue } from '../../hooks';
import { selectToday } from '../../redux/selectors';

const WINDOWS: Option<RuleForm['windowType']>[] = [
  {
    value: 'calendar_year',
    label: 'Calendar year',
    hint: 'The count starts again on 1 January.',
  },
  {
    value: 'rolling',
    label: 'Rolling',
    hint: 'Looks back from each date, as in 90 days in any 180.',
  },
  {
    value: 'fixed',
    label: 'Fixed dates',
    hint: 'Counts only from a start date to an end date, as on a visa.',
  },
];

/** Their errors can be mended from another field. */
const RECHECK_WINDOW: { deps: (keyof RuleForm)[] } = {
  deps: ['rollingDays', 'fixedStart', 'fixedEnd'],
};

interface LimitFieldsProps {
  control: Control<RuleForm, unknown, RuleDraft>;
}

export function LimitFields({ control }: LimitFieldsProps): React.JSX.Element {
  const today = useStoreValue(selectToday);
  const windowType = useWatch({ control, name: 'windowType' });

  const input = (
    name: Exclude<keyof RuleForm, 'countries'>,
    label: string,
    hint?: string,
  ): React.JSX.Element => (
    <Controller
      control={control}
      name={name}
      rules={RECHECK_WINDOW}
      render={({ field, fieldState }) => {
        const shown = { label, hint, error: fieldState.error?.message };
        return name === 'fixedStart' || name === 'fixedEnd' ? (
          <DateField {...field} {...shown} around={today} />
        ) : (
          <TextField {...field} {...shown} inputMode="numeric" />
        );
      }}
    />
  );

  return (
    <>
      {input('limitDays', 'Limit in days')}
      <Controller
        control={control}
        name="windowType"
        rules={RECHECK_WINDOW}
        render={({ field: { value, onChange } }) => (
          <OptionField
            label="Window"
            options={WINDOWS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {windowType === 'rolling' && input('rollingDays', 'Window in days')}
      {windowType === 'fixed' && input('fixedStart', 'Start date')}
      {windowType === 'fixed' && input('fixedEnd', 'End date')}
      {input(
        'warnAtDaysLeft',
        'Warn at days left',
        'With 0, the only alert comes at the limit.',
      )}
    </>
  );
}
