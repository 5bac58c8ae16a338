import React from 'react';
import { Page } from '../../components';

export function TimelineScreen(): React.JSX.Element {
  return (
    <Page inTabs title="Timeline">
      {null}
    </Page>
  );
}
