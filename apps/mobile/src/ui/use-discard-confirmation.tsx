import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { ConfirmationSheet } from "./confirmation-sheet";

/**
 * Asks before the screen is left while `hasChanges` is true. Render `discardSheet`, and call
 * `disableNavigationGuard` before navigating away after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean) {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlockedNavigation);

  function disableNavigationGuard() {
    setIsLeaving(true);
    disablePrevention();
  }

  function handleDiscard() {
    setIsLeaving(true);
    blockedNavigation?.repeat();
  }

  const discardSheet = blockedNavigation && !isLeaving && (
    <ConfirmationSheet
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
  return { discardSheet, disableNavigationGuard };
}
