/** The part of AsyncStorage and `SecureStorage` that a stored value needs. */
interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StoredValue<TValue> {
  /** Returns null when the item is missing, corrupt or of another version. */
  read(): Promise<TValue | null>;
  write(value: TValue): Promise<void>;
  remove(): Promise<void>;
}

export const STORAGE_KEY_PREFIX = 'tukki.';

/** A JSON value in one item, tagged with `version`. Each method rejects when `storage` fails. */
export function createStoredValue<TValue>(
  storage: KeyValueStorage,
  { name, version }: { name: string; version: number },
): StoredValue<TValue> {
  const key = STORAGE_KEY_PREFIX + name;
  return {
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return null;
      try {
        const item: { version: number; value?: TValue } = JSON.parse(text);
        return item.version === version ? (item.value ?? null) : null;
      } catch {
        return null;
      }
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}
