/** Applies socket events to the query cache. Events are hints: a reconnect refetches everything. */
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { RealtimeClient } from '@/lib/realtime/realtime-client';
import type { GroupSession, LiveSession, Meetup, Message, Schemas } from '@/types/api';

import { invalidateKeys, replaceData } from './query-client';
import { queryKeys } from './query-keys';

type MessagePages = InfiniteData<Schemas['PaginatedMessageList']>;

export function subscribeCacheToEvents(queryClient: QueryClient, realtime: RealtimeClient): void {
  const invalidateAll = () => void invalidateKeys(queryClient, queryKeys.all);

  realtime.onConnectionChange((isConnected) => {
    if (isConnected) invalidateAll();
  });
  // A closed match or a deleted member also affects decks, meetups, contacts and notifications.
  realtime.onEvent('match:closed', invalidateAll);
  realtime.onEvent('match:changed', invalidateAll);
  realtime.onEvent('match:new', () => invalidateMatches(queryClient));
  realtime.onEvent('chat:message', (message) => cacheMessage(queryClient, message));
  realtime.onEvent('group:state', (session) => cacheGroupSession(queryClient, session));
  realtime.onEvent('live:start', (session) => cacheLiveSession(queryClient, session));
  realtime.onEvent('live:end', ({ id }) => removeLiveSession(queryClient, id));
  realtime.onEvent('meetup:update', (meetup) => cacheMeetup(queryClient, meetup));
  realtime.onEvent('push:message', ({ kind }) => {
    if (kind === 'message') return;
    void invalidateKeys(queryClient, queryKeys.notifications, queryKeys.watchedOwners);
  });
}

export function invalidateMatches(queryClient: QueryClient): void {
  void invalidateKeys(queryClient, queryKeys.matches, queryKeys.contactCandidates);
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = queryKeys.messages(message.matchId);
  const data = queryClient.getQueryData<MessagePages>(queryKey);
  const [firstPage, ...olderPages] = data?.pages ?? [];
  const newestSequence = firstPage?.results[0]?.sequence ?? 0;
  if (message.sequence <= newestSequence) return;

  if (data && firstPage && message.sequence === newestSequence + 1) {
    const pages = [{ ...firstPage, results: [message, ...firstPage.results] }, ...olderPages];
    replaceData(queryClient, queryKey, { ...data, pages });
  } else {
    void invalidateKeys(queryClient, queryKey);
  }
  void invalidateKeys(queryClient, queryKeys.matchList, queryKeys.matchSummary);
}

function cacheGroupSession(queryClient: QueryClient, session: GroupSession): void {
  const currentSession = queryClient.getQueryData<GroupSession | null>(queryKeys.groupSession);
  // The end of a session that the user has already left or replaced changes nothing.
  if (session.state === 'ended' && session.id !== currentSession?.id) return;
  replaceData(queryClient, queryKeys.groupSession, session);
  void invalidateKeys(queryClient, queryKeys.contactCandidates);
}

export function cacheLiveSession(queryClient: QueryClient, session: LiveSession): void {
  const sessions = queryClient.getQueryData<LiveSession[]>(queryKeys.liveSessions);
  const otherSessions = sessions?.filter(({ userId }) => userId !== session.userId);
  replaceData(queryClient, queryKeys.liveSessions, otherSessions && [...otherSessions, session]);
}

export function removeLiveSession(queryClient: QueryClient, sessionId: string): void {
  const sessions = queryClient.getQueryData<LiveSession[]>(queryKeys.liveSessions);
  const remainingSessions = sessions?.filter(({ id }) => id !== sessionId);
  replaceData(queryClient, queryKeys.liveSessions, remainingSessions);
}

export function cacheMeetup(queryClient: QueryClient, meetup: Meetup): void {
  replaceData(queryClient, queryKeys.meetup(meetup.id), meetup);
  void invalidateKeys(queryClient, queryKeys.meetupList, queryKeys.notificationSummary);
}
