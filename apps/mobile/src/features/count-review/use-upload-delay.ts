import { useTransferBlocker } from "@/data/connection/hooks";
import { useWifiOnly } from "@/data/settings/hooks";

import { describeUploadDelay } from "./review-text";

/** Returns why a submitted count cannot upload now, or `null` if it can. */
export function useUploadDelay(): string | null {
  const blocker = useTransferBlocker();
  const { isWifiOnly } = useWifiOnly();
  return blocker && describeUploadDelay(blocker, isWifiOnly);
}
