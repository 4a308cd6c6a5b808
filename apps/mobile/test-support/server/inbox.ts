import { INBOX_URL } from './backend-settings';
import { waitUntil } from './wait-until';

/** Returns the text of each email that the SMTP server has received for `address`, oldest first. */
export async function fetchEmailTexts(address: string, inboxUrl = INBOX_URL): Promise<string[]> {
  const response = await fetch(`${inboxUrl}/email?headers.to=${encodeURIComponent(address)}`);
  return ((await response.json()) as { text: string }[]).map((email) => email.text);
}

/** Waits for an email to `address` that matches `pattern`, and returns the pattern's first group. */
function waitForEmailMatch(address: string, pattern: RegExp, inboxUrl?: string): Promise<string> {
  return waitUntil(`${address} has an email that matches ${pattern}`, async () => {
    const texts = await fetchEmailTexts(address, inboxUrl);
    return texts.flatMap((text) => pattern.exec(text)?.[1] ?? []).at(-1);
  });
}

export function waitForSignInCode(address: string, inboxUrl?: string): Promise<string> {
  return waitForEmailMatch(address, /\b(\d{6})\b/, inboxUrl);
}

export function waitForContactLink(address: string): Promise<string> {
  return waitForEmailMatch(address, /(http\S+\/links\/contact\/\S+)/);
}

export function waitForMissedCheckInLink(address: string): Promise<string> {
  return waitForEmailMatch(address, /hasn't checked in.*?(http\S+\/links\/meetup\/\S+)/s);
}
