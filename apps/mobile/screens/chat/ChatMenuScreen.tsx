import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationSection } from '@/components/moderation/ModerationSection';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useSession } from '@/hooks/app/contexts';
import { useLeaveMatch } from '@/hooks/moderation/use-moderation-actions';
import { getOtherMembers } from '@/lib/matches/match-members';
import type { ScreenProps } from '@/types/navigation';

export function ChatMenuScreen({ navigation, route }: ScreenProps<'ChatMenu'>): ReactNode {
  const { t } = useTranslation();
  const { match } = route.params;
  const members = getOtherMembers(match, useSession().userId);
  const leaveMatch = useLeaveMatch(match);

  return (
    <SheetScreen title={t('chat.options')}>
      {members.map(({ dog, ...owner }) => (
        <ModerationSection key={owner.id} owner={owner} canBlock={!owner.isDeleted}>
          {dog && (
            <Row
              leading={<Avatar url={dog.photoUrl} />}
              title={t('dog.viewProfile', { name: dog.name })}
              onPress={() => navigation.replace('DogProfile', { dogId: dog.id })}
            />
          )}
        </ModerationSection>
      ))}
      <Section>
        <Row
          kind="destructive"
          icon="exit"
          title={t(`moderation.leave.${match.kind}`)}
          isPending={leaveMatch.isPending}
          onPress={leaveMatch.run}
        />
      </Section>
    </SheetScreen>
  );
}
