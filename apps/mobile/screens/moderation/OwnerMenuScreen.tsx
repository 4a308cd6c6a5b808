import type { ReactNode } from 'react';

import { ModerationSection } from '@/components/moderation/ModerationSection';
import { SheetScreen } from '@/components/ui/SheetScreen';
import type { ScreenProps } from '@/types/navigation';

export function OwnerMenuScreen({ route }: ScreenProps<'OwnerMenu'>): ReactNode {
  return (
    <SheetScreen title={route.params.name}>
      <ModerationSection owner={route.params} />
    </SheetScreen>
  );
}
