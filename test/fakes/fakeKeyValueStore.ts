/** In-memory storage. Set `failures` to make operations reject. */
export const createFakeKeyValueStore = (initialItems: Record<string, string> = {}) => {
  const items = new Map(Object.entries(initialItems));
  const failures = { listKeys: false, writes: false, readKeys: [] as string[] };

  return {
    items,
    failures,
    listKeys: async () => {
      if (failures.listKeys) throw new Error('listKeys failed');
      return [...items.keys()];
    },
    getItem: async (key: string) => {
      if (failures.readKeys.includes(key)) throw new Error(`getItem failed for key ${key}`);
      return items.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => {
      if (failures.writes) throw new Error(`setItem failed for key ${key}`);
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      if (failures.writes) throw new Error(`removeItem failed for key ${key}`);
      items.delete(key);
    },
  };
};
