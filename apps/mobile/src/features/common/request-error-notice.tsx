import { NetworkError } from "@/api/errors";
import { Notice } from "@/ui/notice";
import { useAnnouncement } from "@/ui/use-announcement";

import { getErrorMessage } from "./error-message";

export function RequestErrorNotice({ error }: { error: Error }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <Notice
      tone="danger"
      icon={error instanceof NetworkError ? "offline" : "error"}
      title={message}
    />
  );
}
