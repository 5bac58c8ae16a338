import React from 'react';
import { Page } from '../../components';

export function UpgradeScreen(): React.JSX.Element {
  return <Page title="Upgrade">{null}</Page>;
}
