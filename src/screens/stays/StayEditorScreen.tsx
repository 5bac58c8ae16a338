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
import { ConflictOffers } from './ConflictOffers';
import { StayDetailsFields } from './StayDetailsFields';
import { StayEffects } from './StayEffects';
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
  const { fields, draft, conflicts, effects, accepted } = form;
  const guard = useLeaveGuard(fields.formState.isDirty);
  const saving = useTask();
  const deleting = useTask();
  const [confirming, setConfirming] = useState(false);
  const broken = effects.filter(breaksRule).map(effect => effect.rule.name);

  const save = fields.handleSubmit(async valid => {
    await dispatch(
      saveStay({ draft: valid, editingId: original?.id ?? null, accepted }),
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
              This stay breaks {broken.join(' and ')}. You can still save it.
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
      <ConflictOffers
        conflicts={conflicts}
        accepted={accepted}
        onChange={form.setAccepted}
      />
      {draft && (
        <StayEffects
          draft={draft}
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
