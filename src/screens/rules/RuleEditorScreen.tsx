import React from 'react';
import { Page } from '../../components';

export function RuleEditorScreen(): React.JSX.Element {
  return <Page title="Rule">{null}</Page>;
}
