import React from 'react';
import { AttachmentViewerScreen } from '../screens/vault/AttachmentViewerScreen';
import { DocumentEditorScreen } from '../screens/vault/DocumentEditorScreen';
import { Stack } from './stack';

export const vaultScreens = (
  <Stack.Group>
    <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
    {/* Swiping back would fight with paging and panning. */}
    <Stack.Screen
      name="AttachmentViewer"
      component={AttachmentViewerScreen}
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
