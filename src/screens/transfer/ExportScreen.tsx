import React from 'react';
import { Page } from '../../components';

export function ExportScreen(): React.JSX.Element {
  return <Page title="Export">{null}</Page>;
}
