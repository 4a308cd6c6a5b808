import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChatTitle } from '@/components/chat/ChatTitle';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useMatchQuery } from '@/hooks/matches/use-matches';
import { useMarkMatchShown } from '@/hooks/matches/use-new-matches';
import { isRefusal } from '@/lib/api/errors';
import { space } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const matchQuery = useMatchQuery(matchId);
  const openMatch = isRefusal(matchQuery.error) ? undefined : matchQuery.data;
  useMarkMatchShown(matchId);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: openMatch && (() => <ChatTitle match={openMatch} />),
      headerRight:
        openMatch &&
        (() => (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('chat.options')}
            onPress={() => navigation.navigate('ChatMenu', { match: openMatch })}
          />
        )),
    });
  }, [navigation, openMatch, t]);

  return (
    <KeyboardSafeView key={matchId}>
      <OfflineBanner message={t('offline.messages')} />
      <QueryBoundary query={matchQuery}>
        {(match) => (
          <>
            <MessageList match={match} />
            {match.isReadOnly ? (
              <AppText
                variant="secondary"
                color="textSecondary"
                isCentered
                style={styles.readOnlyNote}
              >
                {t('chat.readOnly')}
              </AppText>
            ) : (
              <Composer matchId={matchId} />
            )}
          </>
        )}
      </QueryBoundary>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  readOnlyNote: { padding: space.m },
});
