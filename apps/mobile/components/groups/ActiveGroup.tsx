import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { formatTime } from '@/lib/i18n/format-time';
import type { GroupSession, OwnerSummary } from '@/types/api';

import { EndGroupSessionButton } from './EndGroupSessionButton';

export function ActiveGroup({
  session,
  friend,
}: {
  session: GroupSession;
  friend: OwnerSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  const footer = (
    <>
      <Button
        label={t('swipe.start')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Swipe' })}
      />
      <EndGroupSessionButton sessionId={session.id} label={t('group.end')} />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Illustration icon="people" color="successText" />
      <PageHeading title={t('group.activeTitle')} message={t('group.explanation')} isCentered />
      <Section footer={t('group.endsAt', { time: formatTime(session.expiresAt) })}>
        <OwnerRow owner={friend} />
      </Section>
    </ScrollScreen>
  );
}
