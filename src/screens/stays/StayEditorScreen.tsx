import React from 'react';
import { Page } from '../../components';

export function StayEditorScreen(): React.JSX.Element {
  return <Page title="Stay">{null}</Page>;
}
