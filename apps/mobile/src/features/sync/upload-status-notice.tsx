import { router } from "expo-router";

import { useUploadStatus } from "@/data/uploads/hooks";
import { Notice } from "@/ui/notice";

import { describeUploadStatus } from "./sync-text";
import { useQueueCounts } from "./use-queue-counts";

export function UploadStatusNotice() {
  const uploadStatus = useUploadStatus();
  const { failedCount } = useQueueCounts();
  const content = describeUploadStatus(uploadStatus, failedCount);

  if (uploadStatus !== "waitingForWifi") return <Notice {...content} />;
  return <Notice {...content} actionLabel="Change" onPress={() => router.navigate("/settings")} />;
}
