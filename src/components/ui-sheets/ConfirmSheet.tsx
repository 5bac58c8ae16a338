import React from 'react';
import { PillButton } from '../ui-buttons';
import { ErrorLine, Words } from '../ui-texts';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): React.JSX.Element {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Words>{text}</Words>
      <ErrorLine message={error} />
      <PillButton
        kind="danger"
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <PillButton kind="secondary" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
