/** Creates accounts on a real server, through its public API. */
import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createAuthenticator } from '@/lib/api/authenticator';
import { type ApiClient, createApiClient, readData } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import type { Coordinates, TokenPair } from '@/types/api';

import { API_URL } from './backend-urls';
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

/** Returns one of 14,400 points that lie 100 km apart, so that parallel tests do not meet. */
export function generatePosition(): Coordinates {
  return { lat: randomInt(-20, 20), lng: randomInt(-180, 180) };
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
  position = generatePosition(),
): Promise<Owner> {
  const account = await signIn(generateEmail());
  const { api, tokens } = account;
  await api.PATCH('/me', { body: { name, photoUrl: await api.uploadPhoto(await readPhoto()) } });
  await api.PUT('/me/location', { body: position });
  return { ...account, id: tokens.userId, dogId: await addDog(account, dogName), position };
}
