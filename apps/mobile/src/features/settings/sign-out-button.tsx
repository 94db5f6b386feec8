import { useState } from "react";

import { useAuthActions } from "@/data/auth/hooks";
import { useIsOffline } from "@/data/connection/hooks";
import { formatCount } from "@/features/common/format-number";
import { useQueueCounts } from "@/features/sync/use-queue-counts";
import { Button } from "@/ui/button";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { showToast } from "@/ui/toast";

function getSignOutWarning(unsentCount: number, isOffline: boolean) {
  if (unsentCount > 0) {
    return {
      title: `${formatCount(unsentCount, "count")} not uploaded yet`,
      message: "Your counts stay on this phone, but can't upload until you sign in here again.",
    };
  }
  if (isOffline) {
    return { title: "You're offline", message: "You'll need a connection to sign in again." };
  }
  return null;
}

export function SignOutButton() {
  const { signOut } = useAuthActions();
  const isOffline = useIsOffline();
  const { draftCount, pendingCount, failedCount } = useQueueCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  const warning = getSignOutWarning(draftCount + pendingCount + failedCount, isOffline);

  async function handleSignOut() {
    setIsConfirming(false);
    await signOut().catch(() =>
      showToast({ icon: "error", message: "Couldn't sign out. Try again." }),
    );
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="signOut"
        variant="secondary"
        onPress={warning ? () => setIsConfirming(true) : handleSignOut}
      />
      {isConfirming && warning && (
        <ConfirmationSheet
          {...warning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={handleSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
