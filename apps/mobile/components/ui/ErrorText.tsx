import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface ErrorTextProps {
  message?: string;
  isCentered?: boolean;
}

export function ErrorText({ message, isCentered }: ErrorTextProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="dangerText" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
