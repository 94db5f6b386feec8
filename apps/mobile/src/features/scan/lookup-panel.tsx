import { useIsOffline } from "@/data/connection/hooks";
import { Button } from "@/ui/button";
import { Panel } from "@/ui/panel";
import { PanelTitle } from "@/ui/panel-title";

import type { LookupStatus } from "./use-scan-lookup";

const EXPLANATIONS: Record<LookupStatus, { title: string; message: string }> = {
  searching: {
    title: "Looking it up…",
    message: "Checking your supplier's catalog.",
  },
  notFound: {
    title: "Item not in catalog",
    message: "Scan another barcode, or search for the item by name.",
  },
  secondaryCode: {
    title: "Try the other barcode on the package",
    message: "This one holds only a lot or shipping number.",
  },
  catalogIncomplete: {
    title: "Can't check this barcode offline",
    message: "The full catalog isn't on this phone yet. Try again when you have a connection.",
  },
};

const LOOKUP_FAILED = {
  title: "Couldn't check this barcode",
  message: "Parline didn't answer. Scan it again in a moment.",
};

interface LookupPanelProps {
  status: LookupStatus;
  onDismiss: () => void;
  onSearch: () => void;
}

export function LookupPanel({ status, onDismiss, onSearch }: LookupPanelProps) {
  const isOffline = useIsOffline();
  const hasFailed = status === "catalogIncomplete" && !isOffline;
  return (
    <Panel>
      <PanelTitle {...(hasFailed ? LOOKUP_FAILED : EXPLANATIONS[status])} />
      {status !== "searching" && (
        <>
          <Button label="Keep scanning" onPress={onDismiss} />
          <Button label="Search by name" variant="secondary" onPress={onSearch} />
        </>
      )}
    </Panel>
  );
}
