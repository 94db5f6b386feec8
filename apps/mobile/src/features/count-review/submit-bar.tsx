import { router } from "expo-router";

import { useCountActions, useGetCountSession } from "@/data/counts/hooks";
import { suggestSequence } from "@/domain/counting-sequence";
import { showStorageError } from "@/features/common/storage-error";
import { useCountContext } from "@/features/count/count-context";
import { useServices } from "@/services/services";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";

import { useUploadDelay } from "./use-upload-delay";

export function SubmitBar({ canSubmit }: { canSubmit: boolean }) {
  const { sessionId, closetItems, view } = useCountContext();
  const { haptics } = useServices();
  const { submitDraft } = useCountActions();
  const getSession = useGetCountSession();
  const uploadDelay = useUploadDelay();
  const hint = canSubmit ? uploadDelay : "Count at least one item to submit.";

  function handleSubmit() {
    // Only the draft knows the order in which its lines were counted.
    view.setState({ suggestedSequence: suggestSequence(closetItems, getSession(sessionId).lines) });
    return submitDraft(sessionId, closetItems).then(
      () => haptics.play("success"),
      showStorageError,
    );
  }

  return (
    <BottomBar>
      {hint !== null && (
        <Text size="caption" color="textMuted" align="center">
          {hint}
        </Text>
      )}
      <Button label="Submit count" disabled={!canSubmit} onPress={handleSubmit} />
      <Button label="Save draft" variant="secondary" onPress={() => router.dismissTo("/")} />
    </BottomBar>
  );
}
