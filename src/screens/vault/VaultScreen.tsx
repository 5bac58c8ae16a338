import React from 'react';
import { DocumentList } from './DocumentList';
import { VaultGate } from './VaultGate';

export function VaultScreen(): React.JSX.Element {
  return (
    <VaultGate>
      <DocumentList />
    </VaultGate>
  );
}
