import type { KeyValueStorage } from '@/lib/adapters';

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
