import { router } from "expo-router";
import { useState } from "react";

import { useClosets } from "@/data/closets/hooks";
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
  const { haptics } = useServices();
  const closets = useClosets().data ?? [];
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan({ text }: Scan) {
    const closet = findClosetByCode(closets, text);
    haptics.play(closet ? "success" : "error");
    if (closet) router.replace(getValidatedClosetHref(closet));
    else setIsCodeUnknown(true);
  }

  return (
    <ScannerView
      target="closet"
      onScan={handleScan}
      onClose={navigateBack}
      manualAction={CHOOSE_FROM_LIST}
      resultPanel={
        isCodeUnknown && (
          <Panel>
            <PanelTitle
              title="Closet not on your account"
              message="Check that this is the closet's door label, or ask your supplier to add it."
            />
            <Button label="Keep scanning" onPress={() => setIsCodeUnknown(false)} />
            <Button {...CHOOSE_FROM_LIST} variant="secondary" />
          </Panel>
        )
      }
    />
  );
}
