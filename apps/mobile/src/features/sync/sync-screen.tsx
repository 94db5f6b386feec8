import { useState } from "react";

import { useCountActions, useCountSelector } from "@/data/counts/hooks";
import { useStorageProblems } from "@/data/storage/hooks";
import { useUploadStatus } from "@/data/uploads/hooks";
import {
  type CountSession,
  type CountSessionStatus,
  getCountedLineCount,
} from "@/domain/count-session";
import { formatCount } from "@/features/common/format-number";
import { showStorageError } from "@/features/common/storage-error";
import { useCalendar } from "@/features/common/use-calendar";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";
import { TabTitle } from "@/ui/tab-title";

import { SessionRow } from "./session-row";
import { UploadStatusNotice } from "./upload-status-notice";

/** Returns ids, newest first, so that an edit of one session does not render the whole list. */
function useSessionIds(...statuses: CountSessionStatus[]): string[] {
  return useCountSelector((sessions) =>
    sessions
      .filter((session) => statuses.includes(session.status))
      .map((session) => session.id)
      .reverse(),
  );
}

export function SyncScreen() {
  const calendar = useCalendar();
  const uploadStatus = useUploadStatus();
  const unreadableCount = useStorageProblems().length;
  const { deleteDraft } = useCountActions();
  const [draftToDelete, setDraftToDelete] = useState<CountSession | null>(null);
  const sections = [
    { title: "Failed", items: useSessionIds("failed") },
    { title: "Pending", items: useSessionIds("queued", "submitting") },
    { title: "Drafts", items: useSessionIds("draft") },
    { title: "Sent", items: useSessionIds("submitted") },
  ];
  const hasSessions = sections.some((section) => section.items.length > 0);

  async function handleDelete(draft: CountSession) {
    await deleteDraft(draft.id).catch(showStorageError);
    setDraftToDelete(null);
  }

  return (
    <Screen>
      <TabTitle title="Sync" />
      <SectionedList
        sections={sections}
        getKey={(sessionId) => sessionId}
        renderRow={(sessionId) => (
          <SessionRow sessionId={sessionId} calendar={calendar} onDelete={setDraftToDelete} />
        )}
        ListHeaderComponent={
          <Section>
            {(hasSessions || uploadStatus !== "idle") && <UploadStatusNotice />}
            {unreadableCount > 0 && (
              <Notice
                tone="warning"
                icon="alert"
                title={`Couldn't read ${formatCount(unreadableCount, "saved record")}`}
                message="A copy is kept on this phone. If a count is missing below, count that closet again."
              />
            )}
          </Section>
        }
        ListEmptyComponent={
          <EmptyState
            icon="upload"
            title="No counts on this phone"
            message="Drafts and submitted counts appear here, and upload on their own."
          />
        }
      />
      {draftToDelete && (
        <ConfirmationSheet
          title="Delete this draft?"
          message={`You counted ${formatCount(getCountedLineCount(draftToDelete.lines), "item")} in ${draftToDelete.closetName}. This can't be undone.`}
          confirmLabel="Delete draft"
          cancelLabel="Keep draft"
          isDestructive
          onConfirm={() => handleDelete(draftToDelete)}
          onCancel={() => setDraftToDelete(null)}
        />
      )}
    </Screen>
  );
}
