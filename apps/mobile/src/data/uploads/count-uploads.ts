import type { Api } from "@/api/api";
import { isPermanentError } from "@/api/errors";
import type { ClosetCache } from "@/data/closets/closet-cache";
import type { CountStore } from "@/data/counts/count-store";
import type { Upload } from "@/data/uploads/upload-queue";
import type { CountSession } from "@/domain/count-session";

function buildSubmitRequest(session: CountSession) {
  return {
    sessionId: session.id,
    closetId: session.closetId,
    qrValidated: session.qrValidated,
    startedAt: session.startedAt,
    submittedAt: session.submittedAt ?? session.startedAt,
    lines: session.lines.map(({ catalogItem, ...line }) => ({
      catalogItemId: catalogItem.id,
      ...line,
    })),
  };
}

export function listCountUploads(api: Api, counts: CountStore, closets: ClosetCache): Upload[] {
  // No status change here waits for its write. If a write is lost, the count is uploaded again
  // after the next start, and the server recognizes its id.
  async function uploadCount(session: CountSession): Promise<void> {
    counts.updateSession({ ...session, status: "submitting" });
    try {
      const result = await api.submitCount(buildSubmitRequest(session));
      await closets.applyCountResult(session.closetId, result);
      counts.updateSession({ ...session, status: "submitted", result });
    } catch (error) {
      if (isPermanentError(error)) {
        counts.updateSession({ ...session, status: "failed", errorMessage: error.message });
        return;
      }
      counts.updateSession({ ...session, status: "queued" });
      throw error;
    }
  }

  const { sessions } = counts.store.getState();
  return sessions
    .filter((session) => session.status === "queued")
    .map((session) => () => uploadCount(session));
}
