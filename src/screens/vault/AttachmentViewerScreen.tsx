import React from 'react';
import type { RouteProps } from '../../types/routes';
import { AttachmentViewer } from './AttachmentViewer';
import { VaultGate } from './VaultGate';

export function AttachmentViewerScreen({
  navigation,
  route,
}: RouteProps<'AttachmentViewer'>): React.JSX.Element {
  return (
    <VaultGate onBack={navigation.goBack}>
      <AttachmentViewer
        id={route.params.attachmentId}
        onClose={navigation.goBack}
      />
    </VaultGate>
  );
}
