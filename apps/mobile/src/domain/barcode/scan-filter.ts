import type { Scan } from "./barcode-format";
import { getProductKey } from "./product-key";
import { isSecondaryCode } from "./secondary-code";

type ScanFilter = (scans: readonly Scan[], timestampMs: number) => Scan[];

// Longer than the gaps that blur or refocusing leave while a code stays in view.
const OUT_OF_VIEW_MS = 1_000;

/**
 * Returns a filter to call with every camera frame, also one without codes. It keeps the codes that
 * have just come into view. A code passes again only after frames have lacked it for
 * `OUT_OF_VIEW_MS`, so pausing the camera repeats nothing. `previousScanText` starts as in view.
 */
export function createScanFilter(previousScanText?: string): ScanFilter {
  // The value is null while the code is in view.
  const missingSinceMsByText = new Map<string, number | null>();
  if (previousScanText !== undefined) missingSinceMsByText.set(previousScanText, null);

  return (scans, timestampMs) => {
    for (const [text, missingSinceMs] of missingSinceMsByText) {
      if (missingSinceMs === null) missingSinceMsByText.set(text, timestampMs);
      else if (timestampMs - missingSinceMs >= OUT_OF_VIEW_MS) missingSinceMsByText.delete(text);
    }

    const newScans: Scan[] = [];
    for (const scan of scans) {
      if (!missingSinceMsByText.has(scan.text)) newScans.push(scan);
      missingSinceMsByText.set(scan.text, null);
    }
    return newScans;
  };
}

/** Of codes that come into view together, returns the one most likely to identify the product. */
export function selectProductScan(scans: readonly Scan[]): Scan | undefined {
  return (
    scans.find(({ text, format }) => getProductKey(text, format) !== null) ??
    scans.find(({ text, format }) => !isSecondaryCode(text, format)) ??
    scans[0]
  );
}
