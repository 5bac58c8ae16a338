import React from 'react';
import { Page } from '../../components';

export function DocumentEditorScreen(): React.JSX.Element {
  return <Page title="Document">{null}</Page>;
}
