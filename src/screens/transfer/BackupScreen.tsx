import React from 'react';
import { Page } from '../../components';

export function BackupScreen(): React.JSX.Element {
  return <Page title="Backup">{null}</Page>;
}
