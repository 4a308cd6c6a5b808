import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAdapters, usePreference, useSession, useSessionStatus } from '@/hooks/app/contexts';
import { useSelectedDog } from '@/hooks/profile/use-profile';
import { excludeSwipedCards } from '@/lib/discovery/deck-order';
import { queryKeys } from '@/lib/query/query-keys';
import { appendRecentId } from '@/stores/preferences-store';
import type { DeckCard, SwipeDirection } from '@/types/api';

import { fetchDeck } from './fetch-deck';

const REFILL_THRESHOLD = 12;

interface Deck {
  cards: DeckCard[];
  /** Why `cards` is empty. */
  emptyReason: 'offline' | 'loading' | 'error' | 'exhausted';
  error: unknown;
  refetch: () => unknown;
  recordSwipe: (dogId: string, direction: SwipeDirection) => void;
}

export function useDeck(sessionId?: string): Deck {
  const { generateUuid, playHaptic } = useAdapters();
  const session = useSession();
  const { outbox, preferencesStore } = session;
  const selectedDogId = useSelectedDog().id;
  const swipedDogIds = usePreference('swipedDogIds');
  const isOffline = useSessionStatus('isOffline');
  const hasQueuedSwipes = useStore(outbox.store, ({ items }) =>
    items.some(({ kind }) => kind === 'swipe'),
  );

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.deck(selectedDogId, sessionId),
    queryFn: ({ queryKey }) => fetchDeck(session, queryKey, { selectedDogId, sessionId }),
  });
  const fetchedCards = data ?? [];
  const cards = excludeSwipedCards(fetchedCards, swipedDogIds);

  // The server can replace swiped cards only once it has received their swipes.
  const needsRefill =
    cards.length <= REFILL_THRESHOLD && cards.length < fetchedCards.length && !hasQueuedSwipes;
  useEffect(() => {
    if (needsRefill) void refetch();
  }, [needsRefill, swipedDogIds, refetch]);

  function getEmptyReason(): Deck['emptyReason'] {
    if (isOffline) return 'offline';
    if (error && !isFetching) return 'error';
    return data?.length === 0 ? 'exhausted' : 'loading';
  }

  function recordSwipe(dogId: string, direction: SwipeDirection): void {
    const payload = { clientId: generateUuid(), dogId, direction, sessionId, selectedDogId };
    void outbox.enqueue({ kind: 'swipe', payload });
    preferencesStore.setState((state) => ({
      swipedDogIds: appendRecentId(state.swipedDogIds, dogId),
    }));
    if (direction === 'boop') playHaptic('impact');
  }

  return { cards, emptyReason: getEmptyReason(), error, refetch, recordSwipe };
}
