import { useIsOffline } from "@/data/connection/hooks";
import { Notice } from "@/ui/notice";

import { joinDetails } from "./join-details";

export function OfflineBanner({ detail = "Showing saved data" }: { detail?: string }) {
  const isOffline = useIsOffline();
  return isOffline && <Notice icon="offline" title={joinDetails("Offline", detail)} />;
}
