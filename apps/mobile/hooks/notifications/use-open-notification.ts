import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { getCategory } from '@/lib/push/notification-kinds';
import type { PushPayload } from '@/types/api';

/** Returns a function that opens the screen which a push or a stored notification is about. */
export function useOpenNotification(): (notification: PushPayload) => void {
  const navigation = useStackNavigation();

  return ({ kind, targetId }) => {
    const category = getCategory(kind);
    if (category === 'matches' || category === 'messages') {
      navigation.navigate('Chat', { matchId: targetId });
    } else if (category === 'nearbyLive') {
      navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });
    } else if (kind === 'safety_contact_added') {
      navigation.navigate('SafetyContacts');
    } else {
      navigation.navigate('Meetup', { meetupId: targetId });
    }
  };
}
