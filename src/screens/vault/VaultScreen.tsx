import React from 'react';
import { Page } from '../../components';

export function VaultScreen(): React.JSX.Element {
  return (
    <Page inTabs title="Vault">
      {null}
    </Page>
  );
}
