import React from 'react';
import { Page } from '../../components';

export function RestoreScreen(): React.JSX.Element {
  return <Page title="Restore">{null}</Page>;
}
