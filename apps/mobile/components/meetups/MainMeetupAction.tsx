import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSessionStatus } from '@/hooks/app/contexts';
import { useCheckIn, useConfirmSafety } from '@/hooks/meetups/use-safety-actions';
import { formatDayAndTime } from '@/lib/i18n/format-time';
import {
  needsSafetyConfirmation,
  canRespond,
  isArrivalPending,
  isSafetyWindowOpen,
} from '@/lib/meetups/meetup-actions';
import type { Meetup } from '@/types/api';

import { ResponseButtons } from './ResponseButtons';

export function MainMeetupAction({ meetup, now }: { meetup: Meetup; now: number }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useSessionStatus('isOffline');
  const checkIn = useCheckIn(meetup);
  const confirmSafety = useConfirmSafety(meetup);
  const showsCheckIn = isArrivalPending(meetup, now);
  const isCheckInOpen = isSafetyWindowOpen(meetup, now);
  const isGoingHome =
    meetup.ownSafety?.state === 'arrived' || meetup.ownSafety?.state === 'departure_missed';

  return (
    <>
      {canRespond(meetup, now) && <ResponseButtons meetup={meetup} />}
      {showsCheckIn && !isCheckInOpen && (
        <AppText variant="small" color="textSecondary" isCentered>
          {t('meetup.checkInOpens', { time: formatDayAndTime(meetup.checkInOpensAt) })}
        </AppText>
      )}
      {showsCheckIn && (
        <Button
          variant="success"
          shape="pill"
          icon="checkmark-circle"
          label={t('meetup.checkIn')}
          isDisabled={isOffline || !isCheckInOpen}
          isPending={checkIn.isPending}
          onPress={checkIn.run}
        />
      )}
      {needsSafetyConfirmation(meetup, now) && (
        <Button
          variant={showsCheckIn ? 'secondary' : 'success'}
          shape="pill"
          icon={isGoingHome ? 'home' : 'shield-checkmark'}
          label={t(isGoingHome ? 'meetup.homeSafe' : 'meetup.safe')}
          isDisabled={isOffline}
          isPending={confirmSafety.isPending}
          onPress={confirmSafety.run}
        />
      )}
    </>
  );
}
