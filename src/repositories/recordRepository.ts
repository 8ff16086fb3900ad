import type { KeyValueStore } from '../clients/keyValueStore';
import type { UnreadableRecord } from '../entities/unreadableRecord';
import { decodeRecord, encodeRecord } from './recordFormat';
import type { RecordType } from './recordTypes';
import type { WriteQueue } from './writeQueue';

type ReadResult<Value> =
  | { status: 'valid'; value: Value }
  | { status: 'missing' }
  | { status: 'unreadable'; record: UnreadableRecord; error: unknown };

export type RecordRepository = {
  listKeys: () => Promise<string[]>;
  readRecord: <Value>(type: RecordType<Value>) => Promise<ReadResult<Value>>;
  writeRecord: (key: string, value: unknown) => void;
  removeRecord: (key: string) => void;
};

export const createRecordRepository = (keyValueStore: KeyValueStore, writeQueue: WriteQueue): RecordRepository => ({
  listKeys: () => keyValueStore.listKeys(),

  readRecord: async ({ key, kind, schema }) => {
    try {
      const rawText = await keyValueStore.getItem(key);
      if (rawText === null) return { status: 'missing' };
      const result = decodeRecord(rawText, schema);
      if (result.status === 'valid') return result;
      const error = new Error(`Record ${key} could not be decoded: ${result.status}`);
      return { status: 'unreadable', record: { key, kind, reason: result.status, rawText }, error };
    } catch (error) {
      return { status: 'unreadable', record: { key, kind, reason: 'readFailed', rawText: null }, error };
    }
  },

  // Encoding inside the operation skips the values that a newer write replaces.
  writeRecord: (key, value) => writeQueue.enqueue(key, () => keyValueStore.setItem(key, encodeRecord(value))),

  removeRecord: (key) => writeQueue.enqueue(key, () => keyValueStore.removeItem(key)),
});
