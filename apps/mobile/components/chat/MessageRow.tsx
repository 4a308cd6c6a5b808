import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeetupCard } from '@/components/meetups/MeetupCard';
import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import type { ChatRow } from '@/lib/chat/build-chat-rows';
import { formatDay, formatTime } from '@/lib/i18n/format-time';
import { space } from '@/theme/tokens';

import { RefusedMessageActions } from './RefusedMessageActions';

export const MessageRow = memo(function MessageRow(row: ChatRow): ReactNode {
  const { t } = useTranslation();
  const { isOwn, meetupId, refusalMessage } = row;
  const isSending = row.isQueued && refusalMessage === undefined;
  const status = isSending ? t('chat.sending') : formatTime(row.sentAt);

  return (
    <View style={styles.row}>
      {row.startsDay && (
        <AppText variant="smallStrong" color="textSecondary" isCentered style={styles.day}>
          {formatDay(row.sentAt)}
        </AppText>
      )}
      {row.senderName !== undefined && (
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.senderName}>
          {row.senderName}
        </AppText>
      )}
      {meetupId ? (
        <MeetupCard
          meetupId={meetupId}
          summary={row.body}
          style={[styles.meetupCard, isOwn && styles.own]}
        />
      ) : (
        <Surface
          accessible
          aria-label={t(isOwn ? 'chat.ownMessageLabel' : 'chat.receivedMessageLabel', {
            body: row.body,
            status,
          })}
          color={isOwn ? 'accentFill' : 'cardBackground'}
          style={[styles.bubble, isOwn && styles.own]}
        >
          <AppText selectable color={isOwn ? 'textOnFill' : 'textPrimary'} style={styles.body}>
            {row.body}
          </AppText>
          {refusalMessage === undefined && (
            <AppText
              variant="caption"
              color={isOwn ? 'textOnFill' : 'textSecondary'}
              style={styles.time}
            >
              {status}
            </AppText>
          )}
        </Surface>
      )}
      {refusalMessage !== undefined && <RefusedMessageActions row={row} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 2 },
  day: { paddingVertical: space.s },
  senderName: { marginTop: space.xxs, marginHorizontal: space.s },
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignSelf: 'flex-start',
    columnGap: space.xs,
    maxWidth: '84%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: 18,
  },
  meetupCard: { width: '84%' },
  own: { alignSelf: 'flex-end' },
  body: { maxWidth: '100%' },
  time: { marginStart: 'auto' },
});
