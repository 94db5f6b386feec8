import { useCountActions, useSaveStatus } from "@/data/counts/hooks";
import { Notice } from "@/ui/notice";
import { useIsLargeText } from "@/ui/text-scale";

import { useCountContext } from "./count-context";

export function SaveFailureNotice() {
  const { sessionId } = useCountContext();
  const { retrySave } = useCountActions();
  // With large text, the message would push the keypad off the screen.
  const message = useIsLargeText()
    ? undefined
    : "Keep Parline open and free up space on this phone.";
  if (useSaveStatus(sessionId) !== "failed") return null;
  return (
    <Notice
      tone="danger"
      icon="error"
      title="Couldn't save your last changes"
      message={message}
      actionLabel="Retry"
      onPress={() => retrySave(sessionId)}
    />
  );
}
