import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionNote } from '@/components/ui/Section';
import { Separator } from '@/components/ui/Separator';
import { Spinner } from '@/components/ui/Spinner';
import { useSession, useSessionStatus } from '@/hooks/app/contexts';
import { usePermission } from '@/hooks/app/use-permission';
import { useRefresh } from '@/hooks/app/use-refresh';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useLiveSessionsQuery, useParksQuery } from '@/hooks/live/use-live-sessions';
import { getVenueKey } from '@/lib/live/venues';
import { size, space } from '@/theme/tokens';
import type { LiveSession, Venue } from '@/types/api';

import { LiveSessionRow } from './LiveSessionRow';
import { OwnLiveSession } from './OwnLiveSession';

interface LivePanelProps {
  sessions: LiveSession[];
  selectedVenue?: Venue;
  onClearVenue: () => void;
}

export function LivePanel({ sessions, selectedVenue, onClearVenue }: LivePanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const isOffline = useSessionStatus('isOffline');
  const notificationPermission = usePermission('localNotifications');
  const sessionsQuery = useLiveSessionsQuery();
  const parksQuery = useParksQuery();
  const refreshProps = useRefresh(() =>
    Promise.all([sessionsQuery.refetch(), parksQuery.refetch()]),
  );
  const ownSession = sessions.find((session) => session.userId === userId);
  const listedSessions = sessions
    .filter((session) => session !== ownSession)
    .filter((session) => !selectedVenue || getVenueKey(session) === getVenueKey(selectedVenue));

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {selectedVenue?.parkName ?? t('live.outNow')}
        </AppText>
        {sessionsQuery.isPending && <Spinner />}
        {notificationPermission.state === 'undetermined' && (
          <IconButton
            icon="notifications-outline"
            label={t('live.enableNotifications')}
            onPress={notificationPermission.requestOnce}
          />
        )}
        {selectedVenue && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('live.showAll')}
            onPress={onClearVenue}
          />
        )}
      </View>
      {(sessionsQuery.isLoadingError || parksQuery.isLoadingError) && (
        <Button
          variant="plain"
          icon="refresh"
          label={t('live.loadFailed')}
          onPress={refreshProps.onRefresh}
        />
      )}
      <FlatList
        data={listedSessions}
        renderItem={({ item }) => <LiveSessionRow session={item} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          sessionsQuery.data && (
            <SectionNote text={t(ownSession ? 'live.nobodyElse' : 'live.nobody')} />
          )
        }
        {...refreshProps}
      />
      <View style={styles.footer}>
        {ownSession ? (
          <OwnLiveSession session={ownSession} />
        ) : (
          <Button
            variant="success"
            shape="pill"
            icon="radio"
            label={t(selectedVenue ? 'live.goLiveHere' : 'live.goLive')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('GoLive', { venue: selectedVenue })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
    paddingStart: space.m,
    paddingEnd: space.xs,
    paddingTop: space.xxs,
  },
  title: { flex: 1 },
  footer: { padding: space.s },
});
