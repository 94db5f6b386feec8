import type { TransferBlocker } from "@/data/connection/connection-store";
import type { CountSession } from "@/domain/count-session";
import type { CountedClosetItem } from "@/domain/count-summary";
import { formatDate } from "@/features/common/format-date";
import { formatNumber } from "@/features/common/format-number";
import type { Calendar } from "@/features/common/use-calendar";
import type { NoticeContent } from "@/ui/notice";

export function describeOutlier({ closetItem, quantity }: CountedClosetItem): NoticeContent {
  const { catalogItem, max, lastQuantity } = closetItem;
  const lastCount =
    lastQuantity === null ? "" : ` and the last count was ${formatNumber(lastQuantity)}`;
  return {
    icon: "alert",
    tone: "warning",
    title: `${catalogItem.description}: ${formatNumber(quantity)}?`,
    message: `Max is ${formatNumber(max)}${lastCount}.`,
  };
}

/** Says when a count will upload. */
export function describeUploadDelay(blocker: TransferBlocker, isWifiOnly: boolean): string {
  const condition = isWifiOnly ? "when you reach Wi-Fi" : "when you're back online";
  const sentence = `This count uploads ${condition}.`;
  return blocker === "offline" ? `You're offline. ${sentence}` : sentence;
}

export function describeResult(
  { status, result, errorMessage }: CountSession,
  uploadDelay: string | null,
  calendar: Calendar,
): Required<NoticeContent> {
  if (result) {
    const message = `The next count is due ${formatDate(result.nextDueDate, calendar)}.`;
    return { icon: "checkCircle", tone: "success", title: "Count submitted", message };
  }
  if (errorMessage !== null) {
    return { icon: "error", tone: "danger", title: "Upload failed", message: errorMessage };
  }
  if (status === "submitting") {
    const message = "Saved on this phone. You don't need to wait.";
    return { icon: "upload", tone: "info", title: "Uploading", message };
  }
  const message = `${uploadDelay ?? "We'll keep trying to upload this count."} Until then, it's safe on this phone.`;
  return { icon: "upload", tone: "accent", title: "Queued", message };
}
