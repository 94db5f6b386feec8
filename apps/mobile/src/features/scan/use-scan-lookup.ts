import { useRef, useState } from "react";

import type { CatalogItem } from "@/api/generated/model";
import { useCatalogLookup } from "@/data/catalog/hooks";
import type { Scan } from "@/domain/barcode/barcode-format";
import { isSecondaryCode } from "@/domain/barcode/secondary-code";
import { useIsMounted } from "@/features/common/use-is-mounted";
import { useServices } from "@/services/services";

export type LookupStatus = "searching" | "notFound" | "secondaryCode" | "catalogIncomplete";

/** Looks scans up in the catalog. Only the newest scan's result is reported. */
export function useScanLookup(onFound: (item: CatalogItem, scanText: string) => void) {
  const { haptics } = useServices();
  const lookUpScan = useCatalogLookup();
  const [lookupStatus, setLookupStatus] = useState<LookupStatus | null>(null);
  const newestScan = useRef<Scan | null>(null);
  const isMounted = useIsMounted();

  function resetLookup() {
    newestScan.current = null;
    setLookupStatus(null);
  }

  async function startLookup(scan: Scan) {
    const isSecondary = isSecondaryCode(scan.text, scan.format);
    // The lot code beside a product's barcode must not replace that product's lookup.
    if (isSecondary && lookupStatus === "searching") return;

    newestScan.current = scan;
    setLookupStatus("searching");
    const result = await lookUpScan(scan.text, scan.format);
    if (newestScan.current !== scan || !isMounted()) return;

    if (result.status === "found") {
      haptics.play("success");
      resetLookup();
      onFound(result.item, scan.text);
    } else {
      haptics.play("error");
      setLookupStatus(isSecondary ? "secondaryCode" : result.status);
    }
  }

  return { lookupStatus, startLookup, resetLookup };
}
