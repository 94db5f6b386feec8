import { router } from "expo-router";

import { useIsOffline } from "@/data/connection/hooks";
import { useUploadStatus } from "@/data/uploads/hooks";
import { Notice } from "@/ui/notice";

import { describeBanner } from "./sync-text";
import { useQueueCounts } from "./use-queue-counts";

export function SyncBanner() {
  const isOffline = useIsOffline();
  const uploadStatus = useUploadStatus();
  const { pendingCount, failedCount } = useQueueCounts();
  const banner = describeBanner({ isOffline, uploadStatus, pendingCount, failedCount });
  return banner && <Notice {...banner} onPress={() => router.navigate("/sync")} />;
}
