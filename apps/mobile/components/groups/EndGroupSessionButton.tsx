import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/app/use-action';
import { useGroupSessionActions } from '@/hooks/groups/use-group-session';

export function EndGroupSessionButton({
  sessionId,
  label,
}: {
  sessionId: string;
  label: string;
}): ReactNode {
  const endSession = useAction(useGroupSessionActions().endSession);
  return (
    <Button
      variant="secondary"
      label={label}
      isPending={endSession.isPending}
      onPress={() => endSession.run(sessionId)}
    />
  );
}
