/** Returns the text of each email with `subject` that MailDev has received for `address`. */
export async function fetchEmailTexts(
  inboxUrl: string,
  address: string,
  subject: string,
): Promise<string[]> {
  const query = new URLSearchParams({ 'headers.to': address, subject });
  const emails = (await (await fetch(`${inboxUrl}/email?${query}`)).json()) as { text: string }[];
  return emails.map((email) => email.text);
}

/** Returns the park name in each alert email that `address` has received, oldest first. */
export async function fetchAlertedParkNames(inboxUrl: string, address: string): Promise<string[]> {
  const texts = await fetchEmailTexts(inboxUrl, address, 'Playbow safety alert');
  return texts.flatMap((text) => text.match(/Park \d+/) ?? []);
}
