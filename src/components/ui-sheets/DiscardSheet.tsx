import React from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  guard: { asking: boolean; discard: () => void; keepEditing: () => void };
}

export function DiscardSheet({
  guard,
}: DiscardSheetProps): React.JSX.Element | null {
  return guard.asking ? (
    <ConfirmSheet
      title="Discard your changes?"
      text="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discard}
      onCancel={guard.keepEditing}
    />
  ) : null;
}
