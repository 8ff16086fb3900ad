/** Persistent string storage. Every method rejects when the device cannot complete the operation. */
export type KeyValueStore = {
  listKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
