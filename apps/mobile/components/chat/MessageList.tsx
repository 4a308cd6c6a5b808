import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { useSession } from '@/hooks/app/contexts';
import { loadNextPage } from '@/hooks/app/use-paged-query';
import { useMessagesQuery, useReadPosition } from '@/hooks/chat/use-messages';
import { buildChatRows, type ChatRow } from '@/lib/chat/build-chat-rows';
import { space } from '@/theme/tokens';
import type { Match } from '@/types/api';

import { ChatIntroduction } from './ChatIntroduction';
import { MessageRow } from './MessageRow';

export function MessageList({ match }: { match: Match }): ReactNode {
  const { outbox, userId } = useSession();
  const outboxItems = useStore(outbox.store, ({ items }) => items);
  const messagesQuery = useMessagesQuery(match.id);
  const messages = messagesQuery.data ?? [];
  useReadPosition(match.id, messages);
  const rows = buildChatRows({ match, userId, messages, outboxItems });

  const listRef = useRef<FlatList<ChatRow>>(null);
  const newestQueuedId = rows.find((row) => row.isQueued)?.clientId;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestQueuedId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      // A new message does not move the history while the user is reading it.
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: space.xxl,
      }}
      data={rows}
      keyExtractor={(row) => `${row.senderId}:${row.clientId}`}
      renderItem={({ item }) => <MessageRow {...item} />}
      ListFooterComponent={<HistoryStart match={match} />}
      onEndReached={() => loadNextPage(messagesQuery)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** Above the oldest message. Queued messages stay visible even if the history cannot be loaded. */
function HistoryStart({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const messagesQuery = useMessagesQuery(match.id);

  if (messagesQuery.isPending) return <LoadingState />;
  if (messagesQuery.isLoadingError) {
    return (
      <Button
        variant="plain"
        icon="refresh"
        label={t('chat.loadFailed')}
        onPress={messagesQuery.refetch}
      />
    );
  }
  return messagesQuery.hasNextPage ? (
    <NextPageStatus query={messagesQuery} />
  ) : (
    <ChatIntroduction match={match} />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.s, paddingVertical: space.xxs },
});
