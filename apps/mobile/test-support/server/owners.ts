/** Creates accounts on a real server, through its public API. */
import { randomInt, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createAuthenticator } from '@/lib/api/authenticator';
import { type ApiClient, createApiClient, readData } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import type { Coordinates, TokenPair } from '@/types/api';

import { API_URL, DATA_DIRECTORY } from './backend-settings';
import { waitForSignInCode } from './inbox';

export const PHOTO_PATH = path.join(__dirname, 'photo.jpg');

export interface Account {
  email: string;
  tokens: TokenPair;
  api: ApiClient;
}

export interface Owner extends Account {
  id: string;
  dogId: string;
  position: Coordinates;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns a position at least 100 km from that of every other test, in any test process. */
export function reservePosition(): Coordinates {
  const [lat, lng] = [randomInt(-20, 20), randomInt(-180, 180)];
  const markerPath = path.join(DATA_DIRECTORY, 'positions', `${lat},${lng}`);
  const isUnused = mkdirSync(markerPath, { recursive: true }) !== undefined;
  return isUnused ? { lat, lng } : reservePosition();
}

export async function readPhoto(): Promise<Blob> {
  return new Blob([await readFile(PHOTO_PATH)]);
}

export async function signIn(email: string, apiUrl = API_URL, inboxUrl?: string): Promise<Account> {
  const transport = createTransport(fetch);
  const publicApi = createApiClient(apiUrl, transport);
  await publicApi.POST('/auth/email/start', { body: { email } });
  const code = await waitForSignInCode(email, inboxUrl);
  const tokens = await readData(publicApi.POST('/auth/email/verify', { body: { email, code } }));
  const ignoreEvent = () => undefined;
  const authenticator = createAuthenticator({
    apiUrl,
    transport,
    tokens,
    onTokensChange: ignoreEvent,
    onSessionEnd: ignoreEvent,
  });
  return { email, tokens, api: createApiClient(apiUrl, authenticator.transport) };
}

export async function addDog({ api }: Pick<Account, 'api'>, name: string): Promise<string> {
  const photoUrl = await api.uploadPhoto(await readPhoto());
  return (await readData(api.POST('/dogs', { body: { name, photoUrl, sex: 'female' } }))).id;
}

export async function createOwner(
  name: string,
  dogName: string,
  position = reservePosition(),
): Promise<Owner> {
  const account = await signIn(generateEmail());
  const { api, tokens } = account;
  await api.PATCH('/me', { body: { name, photoUrl: await api.uploadPhoto(await readPhoto()) } });
  await api.PUT('/me/location', { body: position });
  return { ...account, id: tokens.userId, dogId: await addDog(account, dogName), position };
}
