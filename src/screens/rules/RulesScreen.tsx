import React from 'react';
import { Page } from '../../components';

export function RulesScreen(): React.JSX.Element {
  return (
    <Page inTabs title="Rules">
      {null}
    </Page>
  );
}
