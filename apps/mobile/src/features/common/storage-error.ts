import { showToast } from "@/ui/toast";

/** Reports a failed write to the phone's storage. */
export function showStorageError() {
  showToast({
    icon: "error",
    position: "top",
    message: "Couldn't save on this phone. Free up space and try again.",
  });
}
