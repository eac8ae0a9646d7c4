import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StorageLimits {
  maxEntryCount: number;
  /** Lengths count UTF-16 code units. */
  maxEntryLength: number;
  maxTotalLength: number;
}

export interface BoundedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Reads all entries, and counts them toward the limits. */
  entries(): Promise<[string, string][]>;
  clear(): Promise<void>;
}

interface BoundedStorageOptions extends StorageLimits {
  keyPrefix: string;
}

// A stored value is "<write time>:<value>", so that the eviction order survives a restart.
function parseRecord(record: string | null): { writtenAt: number; value: string } {
  const text = record ?? '';
  return { writtenAt: parseInt(text, 10) || 0, value: text.slice(text.indexOf(':') + 1) };
}

/** The AsyncStorage keys that start with `keyPrefix`. Evicts the least recently written entries. */
export function createBoundedStorage(options: BoundedStorageOptions): BoundedStorage {
  // Insertion order is write order.
  const lengthByKey = new Map<string, number>();

  function isOverLimit(): boolean {
    const totalLength = [...lengthByKey.values()].reduce((sum, length) => sum + length, 0);
    return lengthByKey.size > options.maxEntryCount || totalLength > options.maxTotalLength;
  }

  async function removeItems(keys: string[]): Promise<void> {
    keys.forEach((key) => lengthByKey.delete(key));
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  }

  function takeEvictedKeys(): string[] {
    const evictedKeys: string[] = [];
    for (const key of lengthByKey.keys()) {
      if (!isOverLimit()) {
        break;
      }
      lengthByKey.delete(key);
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  return {
    async getItem(key) {
      const record = await AsyncStorage.getItem(key);
      return record === null ? null : parseRecord(record).value;
    },

    async setItem(key, value) {
      if (value.length > options.maxEntryLength) {
        await removeItems([key]);
        return;
      }
      lengthByKey.delete(key);
      lengthByKey.set(key, value.length);
      await Promise.all([
        removeItems(takeEvictedKeys()),
        AsyncStorage.setItem(key, `${Date.now()}:${value}`),
      ]);
    },

    removeItem: (key) => removeItems([key]),

    async entries() {
      const keys = await AsyncStorage.getAllKeys();
      const pairs = await AsyncStorage.multiGet(
        keys.filter((key) => key.startsWith(options.keyPrefix)),
      );
      const records = pairs
        .map(([key, record]) => ({ key, ...parseRecord(record) }))
        .sort((first, second) => first.writtenAt - second.writtenAt);
      records.forEach(({ key, value }) => lengthByKey.set(key, value.length));
      return records.map(({ key, value }) => [key, value]);
    },

    clear: () => removeItems([...lengthByKey.keys()]),
  };
}
