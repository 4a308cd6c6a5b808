import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePreference, useSession, useSessionStatus } from '@/hooks/app/contexts';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import { appendRecentId } from '@/stores/preferences-store';

import { useMatchSummaryQuery } from './use-matches';

/** Opens the modal of each unseen match, one at a time, and never on top of another screen. */
export function useNewMatchModals(): void {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { api, queryClient } = useSession();
  const isOffline = useSessionStatus('isOffline');
  const isForeground = useSessionStatus('isForeground');
  const shownMatchIds = usePreference('shownMatchIds');
  const unseenMatches = useMatchSummaryQuery().data?.unseenMatches ?? [];
  const nextMatch = unseenMatches.find(({ id }) => !shownMatchIds.includes(id));
  const unreportedMatchId = unseenMatches.find(({ id }) => shownMatchIds.includes(id))?.id;

  const { mutate: reportSeen } = useMutation({
    mutationFn: (id: string) => api.POST('/matches/{id}/seen', { params: { path: { id } } }),
    onSuccess: () => invalidateKeys(queryClient, queryKeys.matchSummary),
  });

  useEffect(() => {
    if (nextMatch && isFocused && isForeground)
      navigation.navigate('NewMatch', { match: nextMatch });
  }, [nextMatch, isFocused, isForeground, navigation]);

  useEffect(() => {
    if (unreportedMatchId && !isOffline) reportSeen(unreportedMatchId);
  }, [unreportedMatchId, isOffline, reportSeen]);
}

/** Records that the user has seen the match, in its modal or in its chat. */
export function useMarkMatchShown(matchId: string): void {
  const { preferencesStore } = useSession();

  useEffect(() => {
    preferencesStore.setState((state) => ({
      shownMatchIds: appendRecentId(state.shownMatchIds, matchId),
    }));
  }, [matchId, preferencesStore]);
}
