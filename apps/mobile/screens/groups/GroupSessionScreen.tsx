import type { ReactNode } from 'react';

import { ActiveGroup } from '@/components/groups/ActiveGroup';
import { GroupInvitation } from '@/components/groups/GroupInvitation';
import { GroupStart } from '@/components/groups/GroupStart';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useGroupSessionQuery } from '@/hooks/groups/use-group-session';
import type { ScreenProps } from '@/types/navigation';

export function GroupSessionScreen({ route }: ScreenProps<'GroupSession'>): ReactNode {
  const { code } = route.params;
  const sessionQuery = useGroupSessionQuery();

  return (
    <QueryBoundary query={sessionQuery}>
      {(session) => {
        if (session?.friend) return <ActiveGroup session={session} friend={session.friend} />;
        if (session?.state === 'waiting' && !code) return <GroupInvitation session={session} />;
        return <GroupStart key={code} linkedCode={code} />;
      }}
    </QueryBoundary>
  );
}
