import { Mutex } from "async-mutex";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { RecordStorage } from "@/data/storage/record-storage";

/** Opens a store of at most one record per closet. Its state changes only after a completed write. */
export async function openClosetRecordStore<ClosetRecord extends { closetId: string }>(
  storage: RecordStorage,
  keyPrefix: string,
  schema: z.ZodType<ClosetRecord>,
) {
  const storedRecords = await storage.readRecords(keyPrefix, schema);
  const store = createStore(() => ({ records: [...storedRecords.values()] }));
  const mutex = new Mutex();

  function listOtherRecords(closetId: string): ClosetRecord[] {
    return store.getState().records.filter((record) => record.closetId !== closetId);
  }

  return {
    store,

    saveRecord: (record: ClosetRecord) =>
      mutex.runExclusive(async () => {
        await storage.writeRecord(keyPrefix + record.closetId, record);
        store.setState({ records: [...listOtherRecords(record.closetId), record] });
      }),

    /** Does nothing if a newer record has replaced `record`. */
    removeRecord: (record: ClosetRecord) =>
      mutex.runExclusive(async () => {
        if (!store.getState().records.includes(record)) return;
        await storage.removeRecord(keyPrefix + record.closetId);
        store.setState({ records: listOtherRecords(record.closetId) });
      }),
  };
}

export function findClosetRecord<ClosetRecord extends { closetId: string }>(
  state: { records: ClosetRecord[] },
  closetId: string,
): ClosetRecord | null {
  return state.records.find((record) => record.closetId === closetId) ?? null;
}
