export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export async function readJson<Value>(
  storage: KeyValueStore,
  key: string,
): Promise<Value | undefined> {
  const text = (await storage.getMany([key]))[key];
  return text ? (JSON.parse(text) as Value) : undefined;
}

export function writeJson(storage: KeyValueStore, key: string, value: unknown): Promise<void> {
  return storage.setMany({ [key]: JSON.stringify(value) });
}

export async function listKeys(storage: KeyValueStore, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function removeByPrefix(storage: KeyValueStore, prefix: string): Promise<void> {
  await storage.removeMany(await listKeys(storage, prefix));
}
