import { addMinutes } from 'date-fns/addMinutes';
import { max as getLatestDate } from 'date-fns/max';
import { useTranslation } from 'react-i18next';

import { useAdapters, useSession } from '@/hooks/app/contexts';
import { type Action, useAction } from '@/hooks/app/use-action';
import { useDialogs } from '@/hooks/app/use-dialogs';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Meetup, Schemas } from '@/types/api';

import { useMeetupUpdate } from './use-meetup-actions';

export const TIMER_EXTENSION_MINUTES = 30;
export type TimerHours = Schemas['DepartureTimerStartRequest']['durationHours'];

export function useCheckIn({ id }: Meetup): Action {
  const { playHaptic } = useAdapters();
  const { api, queryClient } = useSession();

  return useAction(async () => {
    await api.POST('/meetups/{id}/check-ins', { params: { path: { id } } });
    playHaptic('success');
    await invalidateKeys(queryClient, queryKeys.meetups);
  });
}

export function useConfirmSafety({ id }: Meetup): Action {
  const { playHaptic } = useAdapters();
  const { api } = useSession();
  const applyUpdate = useMeetupUpdate();

  return useAction(async () => {
    await applyUpdate(api.POST('/meetups/{id}/safe', { params: { path: { id } } }));
    playHaptic('success');
  });
}

export function useAlertContacts({ id }: Meetup): Action {
  const { t } = useTranslation();
  const { api } = useSession();
  const { confirmDestructiveAction } = useDialogs();
  const applyUpdate = useMeetupUpdate();

  return useAction(async () => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('meetup.alertTitle'),
      message: t('meetup.alertExplanation'),
      confirmLabel: t('meetup.sendAlert'),
    });
    if (isConfirmed)
      await applyUpdate(api.POST('/meetups/{id}/help', { params: { path: { id } } }));
  });
}

export function useDepartureTimer({ id }: Meetup): {
  start: Action<[TimerHours]>;
  extend: Action<[currentDueAt: string]>;
} {
  const { api } = useSession();
  const applyUpdate = useMeetupUpdate();
  const params = { path: { id } };

  const start = useAction((durationHours: TimerHours) =>
    applyUpdate(api.POST('/meetups/{id}/departure-timer', { params, body: { durationHours } })),
  );
  const extend = useAction((currentDueAt: string) => {
    const dueAt = addMinutes(
      getLatestDate([currentDueAt, new Date()]),
      TIMER_EXTENSION_MINUTES,
    ).toISOString();
    return applyUpdate(api.PUT('/meetups/{id}/departure-timer', { params, body: { dueAt } }));
  });
  return { start, extend };
}
