import { router } from "expo-router";
import { useEffect, useState } from "react";

import { useClosets, useRefreshClosets } from "@/data/closets/hooks";
import { useIsOffline } from "@/data/connection/hooks";
import type { Scan } from "@/domain/barcode/barcode-format";
import { findClosetByCode } from "@/domain/barcode/closet-code";
import { useServices } from "@/services/services";
import { Button } from "@/ui/button";
import { Panel } from "@/ui/panel";
import { PanelTitle } from "@/ui/panel-title";
import { navigateBack } from "@/ui/screen-header";

import { ScannerView } from "./scanner-view";
import { getValidatedClosetHref } from "./validated-closet-href";

const CHOOSE_FROM_LIST = { label: "Choose from the list", onPress: navigateBack };

export function ClosetScannerScreen() {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { haptics } = useServices();
  const closets = useClosets().data ?? [];
  const isOffline = useIsOffline();
  const refreshClosets = useRefreshClosets();
  const [scannedText, setScannedText] = useState<string | null>(null);
  const closet = scannedText === null ? null : findClosetByCode(closets, scannedText);
  const isCodeUnknown = scannedText !== null && !closet;

  useEffect(() => {
    if (closet) router.replace(getValidatedClosetHref(closet));
  }, [closet]);

  function handleScan({ text }: Scan) {
    const isKnown = findClosetByCode(closets, text) !== null;
    haptics.play(isKnown ? "success" : "error");
    setScannedText(text);
    // The supplier may have added the closet since the list was loaded.
    if (!isKnown) void refreshClosets();
  }

  return (
    <ScannerView
      target="closet"
      onScan={handleScan}
      onClose={navigateBack}
      manualAction={CHOOSE_FROM_LIST}
      isTorchOn={isTorchOn}
      onTorchChange={setIsTorchOn}
      resultPanel={
        isCodeUnknown && (
          <Panel>
            <PanelTitle
              title="Closet not on your account"
              message={
                isOffline
                  ? "You're offline. If this closet is new, scan it again when you have a connection."
                  : "Check that this is the closet's door label, or ask your supplier to add it."
              }
            />
            <Button label="Keep scanning" onPress={() => setScannedText(null)} />
            <Button {...CHOOSE_FROM_LIST} variant="secondary" />
          </Panel>
        )
      }
    />
  );
}
