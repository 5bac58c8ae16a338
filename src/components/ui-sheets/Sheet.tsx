import React from 'react';
import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Shown for as long as it is mounted. */
export function Sheet(props: SheetPanelProps): React.JSX.Element {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
