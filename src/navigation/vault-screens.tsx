import React from 'react';
import { DocumentEditorScreen } from '../screens/vault/DocumentEditorScreen';
import { Stack } from './stack';

export const vaultScreens = (
  <Stack.Group>
    <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
  </Stack.Group>
);
