import { useEffect } from "react";
import { createStore, useStore } from "zustand";

import type { Scan } from "@/domain/barcode/barcode-format";
import type { CameraAccess, CameraStatus, ViewfinderProps } from "@/services/scanner";

/** A camera with a torch, whose permission prompt is always accepted. */
export function createFakeScanner(status: CameraStatus = "granted") {
  const accessStore = createStore<CameraAccess>((setState) => ({
    status,
    hasTorch: true,
    requestPermission: async () => setState({ status: "granted" }),
  }));
  const mountedViewfinders = new Set<ViewfinderProps>();

  function Viewfinder(props: ViewfinderProps) {
    useEffect(() => {
      mountedViewfinders.add(props);
      return () => void mountedViewfinders.delete(props);
    }, [props]);
    return null;
  }

  function findActiveViewfinder(): ViewfinderProps | undefined {
    return [...mountedViewfinders].find((viewfinder) => viewfinder.isActive);
  }

  function getActiveViewfinder(): ViewfinderProps {
    const viewfinder = findActiveViewfinder();
    if (!viewfinder) throw new Error("No Viewfinder is mounted with isActive set to true");
    return viewfinder;
  }

  return {
    Viewfinder,
    useCameraAccess: () => useStore(accessStore),
    getActiveViewfinder,
    isActive: () => findActiveViewfinder() !== undefined,
    emitScan: (scan: Scan) => getActiveViewfinder().onScan(scan),
  };
}
