import type { QueryKey } from '@tanstack/react-query';

import { readData } from '@/lib/api/client';
import { excludeSwipedCards, keepRenderedCardsFirst } from '@/lib/discovery/deck-order';
import type { Session } from '@/stores/session';
import type { DeckCard } from '@/types/api';

export async function fetchDeck(
  { api, outbox, preferencesStore, queryClient }: Session,
  queryKey: QueryKey,
  query: { selectedDogId: string; sessionId?: string },
): Promise<DeckCard[]> {
  const queuedDogIds = outbox.store
    .getState()
    .items.flatMap((item) => (item.kind === 'swipe' ? item.payload.dogId : []));
  const sentDogIds = preferencesStore
    .getState()
    .swipedDogIds.filter((id) => !queuedDogIds.includes(id));
  const { results } = await readData(api.GET('/deck', { params: { query } }));

  // If a sent swipe's dog is still in the deck, the server refused the swipe, and the card returns.
  const refusedDogIds = results.map((card) => card.dogId).filter((id) => sentDogIds.includes(id));
  if (refusedDogIds.length > 0) {
    preferencesStore.setState(({ swipedDogIds }) => ({
      swipedDogIds: swipedDogIds.filter((id) => !refusedDogIds.includes(id)),
    }));
  }

  const cachedCards = queryClient.getQueryData<DeckCard[]>(queryKey) ?? [];
  return keepRenderedCardsFirst(
    results,
    excludeSwipedCards(cachedCards, preferencesStore.getState().swipedDogIds),
  );
}
