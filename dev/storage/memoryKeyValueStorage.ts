import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export function createMemoryKeyValueStorage(): KeyValueStorage {
    const valuesByKey = new Map<string, string>();
    return {
        getItem: async (key) => valuesByKey.get(key) ?? null,
        setItem: async (key, value) => {
            valuesByKey.set(key, value);
        },
        removeItem: async (key) => {
            valuesByKey.delete(key);
        },
        getAllKeys: async () => [...valuesByKey.keys()],
        multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null] as const),
    };
}
