import React from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import {
  DiscardSheet,
  ErrorLine,
  FieldFrame,
  OptionList,
  Page,
  PillButton,
  TextField,
  type Option,
} from '../../components';
import {
  FreeLimitError,
  NEW_WATCHLIST,
  ruleFormOf,
  ruleFormSchema,
  type RuleDraft,
  type RuleForm,
} from '../../core/rule-form';
import type { OwnKind } from '../../core/rules';
import {
  useLeaveGuard,
  useStoreDispatch,
  useStoreValue,
  useTask,
} from '../../hooks';
import { selectRecentCountries, selectRules } from '../../redux/selectors';
import { saveOwnRule } from '../../redux/thunks/rule-thunks';
import type { RouteProps } from '../../types/routes';
import { CountriesField } from './CountriesField';
import { LimitFields } from './LimitFields';

const KINDS: Option<OwnKind>[] = [
  {
    value: 'watchlist',
    label: 'Watchlist',
    hint: 'For tax residence. The day that reaches the limit breaks it.',
  },
  {
    value: 'custom',
    label: 'Custom',
    hint: 'For a visa or a goal. Every day of the limit can be used.',
  },
];

export function RuleEditorScreen({
  navigation,
  route,
}: RouteProps<'RuleEditor'>): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const task = useTask();
  const recent = useStoreValue(selectRecentCountries);
  const ruleId = route.params?.ruleId;
  const stored = useStoreValue(selectRules).find(rule => rule.id === ruleId);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<
    RuleForm,
    unknown,
    RuleDraft
  >({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: stored ? ruleFormOf(stored) : NEW_WATCHLIST,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const hasErrors = Object.keys(formState.errors).length > 0;

  // 183 is a watchlist's default, and would be a dangerous one for a visa.
  const offerLimitFor = (kind: OwnKind): void => {
    const { limitDays } = NEW_WATCHLIST;
    const [from, to] = kind === 'custom' ? [limitDays, ''] : ['', limitDays];
    if (
      !stored &&
      kind !== getValues('kind') &&
      getValues('limitDays') === from
    ) {
      setValue('limitDays', to, { shouldValidate: formState.isSubmitted });
    }
  };

  const save = (draft: RuleDraft): Promise<void> =>
    task.run(() =>
      dispatch(saveOwnRule(draft, ruleId)).then(guard.leave, error => {
        if (error instanceof FreeLimitError) {
          navigation.navigate('Upgrade');
        }
        throw error;
      }),
    );

  return (
    <Page
      title={stored ? 'Edit rule' : 'New rule'}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorLine
            message={hasErrors ? 'Check the fields marked above.' : task.error}
          />
          <PillButton
            label="Save"
            busy={task.busy}
            onPress={handleSubmit(save)}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label="Name"
            placeholder="For example, Thai visa"
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <FieldFrame label="Type">
            <OptionList
              boxed
              label="Type"
              options={KINDS}
              value={field.value}
              onChange={kind => {
                offerLimitFor(kind);
                field.onChange(kind);
              }}
            />
          </FieldFrame>
        )}
      />
      <Controller
        control={control}
        name="countries"
        render={({ field, fieldState }) => (
          <CountriesField
            value={field.value}
            recent={recent}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <LimitFields control={control} />
      <DiscardSheet guard={guard} />
    </Page>
  );
}
