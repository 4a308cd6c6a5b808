import { usePreference, useSession } from '@/hooks/app/contexts';

/** The unsent text of a chat. It survives leaving the chat and restarting the app. */
export function useDraft(matchId: string): [string, (text: string) => void] {
  const { preferencesStore } = useSession();
  const drafts = usePreference('draftByMatchId');

  function setDraft(text: string): void {
    preferencesStore.setState({ draftByMatchId: { ...drafts, [matchId]: text || undefined } });
  }

  return [drafts[matchId] ?? '', setDraft];
}
