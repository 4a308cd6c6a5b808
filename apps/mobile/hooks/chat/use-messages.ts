import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, useSession, useSessionStatus } from '@/hooks/app/contexts';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/use-paged-query';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Message } from '@/types/api';

export function useMessagesQuery(id: string): PagedQuery<Message> {
  const { api } = useSession();

  return usePagedQuery(queryKeys.messages(id), ({ params }) =>
    api.GET('/matches/{id}/messages', { params: { ...params, path: { id } } }),
  );
}

export function useSendMessage(matchId: string): (body: string) => Promise<void> {
  const { generateUuid } = useAdapters();
  const { outbox } = useSession();
  return (body) =>
    outbox.enqueue({ kind: 'message', payload: { clientId: generateUuid(), matchId, body } });
}

/** Marks `messages` as read, but only while their chat is on screen and the app is in the foreground. */
export function useReadPosition(id: string, messages: Message[]): void {
  const { api, queryClient, statusStore, userId } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useSessionStatus('isForeground');
  const isOffline = useSessionStatus('isOffline');
  const isVisible = isFocused && isForeground;
  const newestReceivedId = messages.find((message) => message.senderId !== userId)?.id;

  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) =>
      api.POST('/matches/{id}/read', { params: { path: { id } }, body: { messageId } }),
    onSuccess: () => invalidateKeys(queryClient, queryKeys.matchList, queryKeys.matchSummary),
  });

  useEffect(() => {
    if (newestReceivedId && isVisible && !isOffline) markRead(newestReceivedId);
  }, [newestReceivedId, isVisible, isOffline, markRead]);

  useEffect(() => {
    if (!isVisible) return;
    statusStore.setState({ visibleChatId: id });
    return () => statusStore.setState({ visibleChatId: undefined });
  }, [id, isVisible, statusStore]);
}
