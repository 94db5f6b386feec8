import { router } from "expo-router";
import { useState } from "react";

import type { CatalogItem, Closet } from "@/api/generated/model";
import { useCountActions } from "@/data/counts/hooks";
import type { Scan } from "@/domain/barcode/barcode-format";
import { findClosetByCode } from "@/domain/barcode/closet-code";
import { findItemByScan } from "@/domain/barcode/lookup-codes";
import type { CountRow } from "@/domain/count-session";
import { LookupPanel } from "@/features/scan/lookup-panel";
import { ScannerView } from "@/features/scan/scanner-view";
import { useScanLookup } from "@/features/scan/use-scan-lookup";
import { getValidatedClosetHref } from "@/features/scan/validated-closet-href";
import { useServices } from "@/services/services";
import { showToast } from "@/ui/toast";

import { useCountContext, useCountView } from "./count-context";
import { SwitchClosetPanel, UnlistedItemPanel } from "./scan-confirmation-panels";

/** A scan that waits for the user's answer. The camera's further scans are ignored meanwhile. */
type ScanConfirmation =
  | { kind: "addItem"; item: CatalogItem; scanText: string }
  | { kind: "switchCloset"; closet: Closet };

interface CountScannerProps {
  rows: CountRow[];
  closets: Closet[];
  onAddItem: (item: CatalogItem, scanText: string) => void;
}

export function CountScanner({ rows, closets, onAddItem }: CountScannerProps) {
  const { closetId, closetName, view } = useCountContext();
  const { haptics } = useServices();
  const { startDraft } = useCountActions();
  const previousScanText = useCountView((state) => state.activeScanText);
  const isTorchOn = useCountView((state) => state.isTorchOn);
  const [confirmation, setConfirmation] = useState<ScanConfirmation | null>(null);
  const { lookupStatus, startLookup, resetLookup } = useScanLookup((item, scanText) =>
    setConfirmation({ kind: "addItem", item, scanText }),
  );
  const openCatalog = () => view.openOverlay("catalog");

  function handleClosetScan(closet: Closet) {
    resetLookup();
    if (closet.id === closetId) {
      // Resumes this draft, and records the scan on it.
      startDraft(closet, true);
      view.closeOverlay();
      showToast({ icon: "checkCircle", message: "Closet validated" });
    } else {
      setConfirmation({ kind: "switchCloset", closet });
    }
  }

  function handleScan(scan: Scan) {
    const isTyped = scan.format === "unknown";
    if (confirmation && !isTyped) return;
    setConfirmation(null);

    const listedItems = rows.map((row) => row.catalogItem);
    const item = findItemByScan(listedItems, scan.text, scan.format);
    const closet = item ? null : findClosetByCode(closets, scan.text);
    if (item || closet) haptics.play("success");

    if (item) view.jumpToItem(item.id, scan.text);
    else if (closet) handleClosetScan(closet);
    else void startLookup(scan);
  }

  function switchCloset(closet: Closet) {
    view.closeOverlay();
    router.dismissTo("/");
    router.push(getValidatedClosetHref(closet));
  }

  function renderResultPanel() {
    switch (confirmation?.kind) {
      case "addItem":
        return (
          <UnlistedItemPanel
            item={confirmation.item}
            onConfirm={() => onAddItem(confirmation.item, confirmation.scanText)}
            onCancel={() => setConfirmation(null)}
          />
        );
      case "switchCloset":
        return (
          <SwitchClosetPanel
            currentClosetName={closetName}
            scannedClosetName={confirmation.closet.name}
            onConfirm={() => switchCloset(confirmation.closet)}
            onCancel={() => setConfirmation(null)}
          />
        );
      case undefined:
        return (
          lookupStatus && (
            <LookupPanel status={lookupStatus} onDismiss={resetLookup} onSearch={openCatalog} />
          )
        );
    }
  }

  return (
    <ScannerView
      target="item"
      onScan={handleScan}
      onClose={view.closeOverlay}
      manualAction={{ label: "Search by name", onPress: openCatalog }}
      previousScanText={previousScanText ?? undefined}
      isTorchOn={isTorchOn}
      onTorchChange={(isOn) => view.setState({ isTorchOn: isOn })}
      resultPanel={renderResultPanel()}
    />
  );
}
