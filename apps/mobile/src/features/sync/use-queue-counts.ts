import { useCountSelector } from "@/data/counts/hooks";
import { isPendingUpload } from "@/domain/count-session";

export function useQueueCounts() {
  return useCountSelector((sessions) => ({
    draftCount: sessions.filter((session) => session.status === "draft").length,
    pendingCount: sessions.filter(isPendingUpload).length,
    failedCount: sessions.filter((session) => session.status === "failed").length,
  }));
}
