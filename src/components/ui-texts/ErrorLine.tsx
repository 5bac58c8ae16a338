import React, { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Words } from './Words';

interface ErrorLineProps {
  message: string | null | undefined;
}

export function ErrorLine({
  message,
}: ErrorLineProps): React.JSX.Element | null {
  // A phone's screen reader does not speak an alert by itself.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Words role="alert" variant="caption" tone="danger">
      {message}
    </Words>
  ) : null;
}
