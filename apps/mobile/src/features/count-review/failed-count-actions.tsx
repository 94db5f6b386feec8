import { router } from "expo-router";

import { DraftExistsError } from "@/data/counts/count-actions";
import { useCountActions } from "@/data/counts/hooks";
import type { CountSession } from "@/domain/count-session";
import { showStorageError } from "@/features/common/storage-error";
import { Button } from "@/ui/button";
import { showToast } from "@/ui/toast";

function openDraft(draft: CountSession) {
  router.replace(`/counts/${draft.id}`);
}

function showReopenError(error: unknown) {
  if (error instanceof DraftExistsError) {
    showToast({
      icon: "error",
      message: "This closet has another draft. Submit or delete it first.",
    });
  } else {
    showStorageError();
  }
}

export function FailedCountActions({ sessionId }: { sessionId: string }) {
  const { retryUpload, reopenAsDraft } = useCountActions();
  return (
    <>
      <Button label="Retry" onPress={() => retryUpload(sessionId).catch(showStorageError)} />
      <Button
        label="Reopen as draft"
        variant="secondary"
        onPress={() => reopenAsDraft(sessionId).then(openDraft, showReopenError)}
      />
    </>
  );
}
