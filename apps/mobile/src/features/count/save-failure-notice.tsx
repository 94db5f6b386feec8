import { useCountActions, useSaveStatus } from "@/data/counts/hooks";
import { Notice } from "@/ui/notice";

import { useCountContext } from "./count-context";

export function SaveFailureNotice() {
  const { sessionId } = useCountContext();
  const { retrySave } = useCountActions();
  if (useSaveStatus(sessionId) !== "failed") return null;
  return (
    <Notice
      tone="danger"
      icon="error"
      title="Couldn't save your last changes"
      message="Keep Parline open and free up space on this phone."
      actionLabel="Retry"
      onPress={() => retrySave(sessionId)}
    />
  );
}
