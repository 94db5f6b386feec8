import type { z } from "zod";

import { createPrefixedStorage } from "@/data/storage/prefixed-storage";
import { parseStoredValue, serializeStoredValue } from "@/data/storage/stored-value";
import type { DataServices } from "@/services/services";

const BACKUP_PREFIX = "backup/";

export type RecordStorage = Awaited<ReturnType<typeof openRecordStorage>>;

/**
 * Stores what one user entered on this phone and the server cannot supply again. `freeSpace` is
 * called when a write fails, before the write's second attempt.
 */
export async function openRecordStorage(
  services: DataServices,
  userId: string,
  freeSpace: () => Promise<void>,
) {
  const storage = createPrefixedStorage(services.storage, `${userId}/`);
  const initialKeys = await storage.getAllKeys();
  const backupKeys = initialKeys.filter((key) => key.startsWith(BACKUP_PREFIX));
  /** Keys whose unreadable value could not be moved either. */
  const blockedKeys = new Set<string>();
  let isClosed = false;

  function assertOpen(key: string): void {
    if (isClosed) throw new Error(`Cannot change key "${key}": the record storage is closed`);
  }

  async function writeText(key: string, text: string): Promise<void> {
    try {
      await storage.setItem(key, text);
    } catch {
      // AsyncStorage has no error code for a full store, so every failure is treated as one.
      await freeSpace();
      await storage.setItem(key, text);
    }
  }

  async function moveToBackup(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) {
      const backupKey = `${BACKUP_PREFIX}${key}/${services.generateUuid()}`;
      await writeText(backupKey, text);
      await storage.removeItem(key);
      backupKeys.push(backupKey);
    }
    blockedKeys.delete(key);
  }

  async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    let text: string | null;
    try {
      text = await storage.getItem(key);
    } catch {
      // The value may be intact, so it stays in place for the next start.
      blockedKeys.add(key);
      return null;
    }
    try {
      return text === null ? null : parseStoredValue(text, schema);
    } catch {
      await moveToBackup(key).catch(() => blockedKeys.add(key));
      return null;
    }
  }

  return {
    readRecord,

    /** Reads, by key, the records that were stored under `prefix` when the storage was opened. */
    async readRecords<Value>(prefix: string, schema: z.ZodType<Value>) {
      const records = new Map<string, Value>();
      for (const key of initialKeys.filter((initialKey) => initialKey.startsWith(prefix))) {
        const record = await readRecord(key, schema);
        if (record !== null) records.set(key, record);
      }
      return records;
    },

    async writeRecord(key: string, value: unknown): Promise<void> {
      assertOpen(key);
      if (blockedKeys.has(key)) await moveToBackup(key);
      await writeText(key, serializeStoredValue(value));
    },

    async removeRecord(key: string): Promise<void> {
      assertOpen(key);
      await storage.removeItem(key);
    },

    listUnreadableKeys: () => [...backupKeys, ...blockedKeys],

    /** Refuses later changes, so that a late response cannot overwrite the next sign-in's work. */
    close(): void {
      isClosed = true;
    },
  };
}
