import { useState } from "react";

import type { CatalogItem } from "@/api/generated/model";
import { LookupPanel } from "@/features/scan/lookup-panel";
import { ScannerView } from "@/features/scan/scanner-view";
import { useScanLookup } from "@/features/scan/use-scan-lookup";

interface CatalogScannerProps {
  onFound: (item: CatalogItem, scanText: string) => void;
  onClose: () => void;
}

export function CatalogScanner({ onFound, onClose }: CatalogScannerProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { lookupStatus, startLookup, resetLookup } = useScanLookup(onFound);
  return (
    <ScannerView
      target="item"
      onScan={(scan) => void startLookup(scan)}
      onClose={onClose}
      manualAction={{ label: "Search by name", onPress: onClose }}
      isTorchOn={isTorchOn}
      onTorchChange={setIsTorchOn}
      resultPanel={
        lookupStatus && (
          <LookupPanel status={lookupStatus} onDismiss={resetLookup} onSearch={onClose} />
        )
      }
    />
  );
}
