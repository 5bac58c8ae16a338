import React from 'react';
import { Page } from '../../components';

export function OverviewScreen(): React.JSX.Element {
  return (
    <Page inTabs title="Dashboard">
      {null}
    </Page>
  );
}
