import { fetchEmailTexts } from '@/test-support/server/inbox';

const ALERT_PATTERN = /was due at (Park \d+)/;

/** Returns the park name in each alert email that `address` has received, oldest first. */
export async function fetchAlertedParkNames(inboxUrl: string, address: string): Promise<string[]> {
  const texts = await fetchEmailTexts(address, inboxUrl);
  return texts.flatMap((text) => ALERT_PATTERN.exec(text)?.[1] ?? []);
}
