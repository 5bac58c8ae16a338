import React from 'react';
import { Page } from '../../components';

export function ImportScreen(): React.JSX.Element {
  return <Page title="Import">{null}</Page>;
}
