import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/app/use-announcement';

import { AppText } from './AppText';

interface ErrorTextProps {
  message?: string;
  isCentered?: boolean;
}

export function ErrorText({ message, isCentered }: ErrorTextProps): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="dangerText" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
