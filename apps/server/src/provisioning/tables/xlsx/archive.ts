import { posix } from "node:path";
import type { Readable } from "node:stream";

import { type Entry, fromBufferPromise } from "yauzl";

const MAX_UNPACKED_MEGABYTES = 500;

/** One of the XML files in a workbook's ZIP archive. */
export interface Part {
  openStream(): Promise<Readable>;
}

export interface Archive {
  /** `target` is an absolute path in the archive, or relative to its xl directory. */
  getPart(target: string): Part;
}

export async function openArchive(bytes: Buffer): Promise<Archive> {
  const zipFile = await fromBufferPromise(bytes);
  const entriesByPath = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entriesByPath.set(`/${entry.fileName}`, entry);
    unpackedBytes += entry.uncompressedSize;
  }
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw new RangeError(`it unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
  }

  return {
    getPart(target) {
      const entry = entriesByPath.get(posix.resolve("/xl", target));
      if (!entry) throw new Error(`${target} is missing`);
      return { openStream: () => zipFile.openReadStreamPromise(entry) };
    },
  };
}
