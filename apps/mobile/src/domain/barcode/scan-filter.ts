import type { Scan } from "./barcode-format";

// Longer than the gaps that blur or refocusing leave while a code stays in view.
const OUT_OF_VIEW_MS = 1_000;

/**
 * Returns a filter that takes the codes of each camera frame and keeps those that have just come
 * into view. A code passes again only after it has been absent for `OUT_OF_VIEW_MS`.
 */
export function createScanFilter(): (scans: readonly Scan[], timestampMs: number) => Scan[] {
  const lastSeenMsByText = new Map<string, number>();

  return (scans, timestampMs) => {
    for (const [text, lastSeenMs] of lastSeenMsByText) {
      if (timestampMs - lastSeenMs >= OUT_OF_VIEW_MS) lastSeenMsByText.delete(text);
    }

    const newScans: Scan[] = [];
    for (const scan of scans) {
      if (!lastSeenMsByText.has(scan.text)) newScans.push(scan);
      lastSeenMsByText.set(scan.text, timestampMs);
    }
    return newScans;
  };
}
