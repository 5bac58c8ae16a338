import React, { useState } from 'react';
import { Controller } from 'react-hook-form';
import {
  ConfirmSheet,
  DiscardSheet,
  ErrorLine,
  GlyphButton,
  Page,
  PillButton,
  TextField,
  Words,
} from '../../components';
import { isoOf } from '../../core/calendar';
import { countryName } from '../../core/countries';
import { MAX_NOTE_LENGTH } from '../../core/stays';
import { breaksRule, stayDates } from '../../core/wording';
import {
  useLeaveGuard,
  useStoreDispatch,
  useStoreValue,
  useTask,
} from '../../hooks';
import { selectStays } from '../../redux/selectors';
import { deleteStay, saveStay } from '../../redux/thunks/stay-thunks';
import { GRID_TEXT_SCALE } from '../../themes';
import type { RouteProps } from '../../types/routes';

import { StayDetailsFields } from './StayDetailsFields';
import { StayEffects } from './StayEffects';
import { StayOverlaps } from './StayOverlaps';
import { useStayForm } from './useStayForm';

export function StayEditorScreen({
  navigation,
  route,
}: RouteProps<'StayEditor'>): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const stays = useStoreValue(selectStays);
  const [original] = useState(() =>
    stays.find(stay => stay.id === route.params?.stayId),
  );
  const form = useStayForm(original, route.params?.prefill);
  const { fields, draft, effects, accepted, around } = form;
  const guard = useLeaveGuard(fields.formState.isDirty);
  const saving = useTask();
  const deleting = useTask();
  const [confirming, setConfirming] = useState(false);
  const broken = effects.filter(breaksRule).map(effect => effect.rule.name);

  const save = fields.handleSubmit(async valid => {
    await dispatch(
      saveStay({
        draft: valid,
        editingId: original?.id ?? null,
        accepted,
        around,
      }),
    );
    guard.leave();
  });

  return (
    <Page
      title={original ? 'Edit stay' : 'New stay'}
      onBack={navigation.goBack}
      trailing={
        original && (
          <GlyphButton
            icon="trash"
            tone="danger"
            label="Delete stay"
            onPress={() => setConfirming(true)}
          />
        )
      }
      footer={
        <>
          {broken.length > 0 && !saving.error && (
            <Words
              variant="caption"
              tone="warning"
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
            >
              Before you save: this stay breaks {broken.join(' and ')}.
            </Words>
          )}
          <ErrorLine message={saving.error} />
          <PillButton
            label="Save"
            busy={saving.busy}
            disabled={guard.left}
            onPress={() => saving.run(save)}
          />
        </>
      }
    >
      <StayDetailsFields form={form} />
      <StayOverlaps form={form} />
      {draft && (
        <StayEffects
          drafts={around ? form.pieces : [draft]}
          effects={effects}
          onUseDeparture={day =>
            fields.setValue('departure', isoOf(day), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      <Controller
        control={fields.control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            multiline
            label="Note"
            hint={`Optional, up to ${MAX_NOTE_LENGTH} characters.`}
            error={fieldState.error?.message}
          />
        )}
      />
      <DiscardSheet guard={guard} />
      {confirming && original && (
        <ConfirmSheet
          title="Delete this stay?"
          text={`${countryName(original.countryCode)}, ${stayDates(
            original,
          )}. Its days will no longer count toward any rule.`}
          confirmLabel="Delete"
          busy={deleting.busy}
          error={deleting.error}
          onCancel={() => setConfirming(false)}
          onConfirm={() =>
            deleting.run(async () => {
              await dispatch(deleteStay(original.id));
              setConfirming(false);
              guard.leave();
            })
          }
        />
      )}
    </Page>
  );
}
