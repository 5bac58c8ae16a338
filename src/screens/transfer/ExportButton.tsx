import React from 'react';
import { GlyphButton } from '../../components';
import { useOpenExport } from './useOpenExport';

export function ExportButton(): React.JSX.Element {
  const openExport = useOpenExport();
  return <GlyphButton icon="share" label="Export" onPress={openExport} />;
}
