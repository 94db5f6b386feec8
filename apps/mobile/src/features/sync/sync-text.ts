import type { UploadStatus } from "@/data/uploads/hooks";
import { formatCount } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import type { NoticeContent } from "@/ui/notice";

/** Says what the upload queue is doing, or why it waits. */
export function describeUploadStatus(status: UploadStatus, failedCount: number): NoticeContent {
  switch (status) {
    case "uploading":
      return { icon: "upload", tone: "info", title: "Uploading", message: "You can keep working." };
    case "offline":
      return {
        icon: "offline",
        title: "Waiting for a connection",
        message: "Your work is saved on this phone.",
      };
    case "waitingForWifi":
      return {
        icon: "offline",
        title: "Waiting for Wi-Fi",
        message: "Your work is saved on this phone. Uploads are set to Wi-Fi only.",
      };
    case "retrying":
      return {
        icon: "clock",
        tone: "warning",
        title: "Can't reach Parline",
        message: "Your work is saved on this phone. We'll keep trying.",
      };
    case "idle":
      return failedCount > 0
        ? {
            icon: "error",
            tone: "danger",
            title: `${formatCount(failedCount, "upload")} failed`,
            message: "Retry, or open the count to edit it.",
          }
        : { icon: "checkCircle", tone: "success", title: "Nothing waiting to upload" };
  }
}

interface BannerState {
  isOffline: boolean;
  uploadStatus: UploadStatus;
  pendingCount: number;
  failedCount: number;
}

/** Returns the closet list's banner, or `null` when there is nothing to report. */
export function describeBanner(state: BannerState): NoticeContent | null {
  const { isOffline, uploadStatus, pendingCount, failedCount } = state;
  const isWaitingForWifi = !isOffline && uploadStatus === "waitingForWifi";
  const summary = joinDetails(
    isOffline && "Offline",
    isWaitingForWifi && "Waiting for Wi-Fi",
    pendingCount > 0 && formatCount(pendingCount, "pending upload"),
  );
  if (failedCount > 0) {
    const title = formatCount(failedCount, "failed upload");
    return { icon: "error", tone: "danger", title, message: summary || undefined };
  }
  if (summary === "") return null;
  return { icon: isOffline || isWaitingForWifi ? "offline" : "upload", title: summary };
}
