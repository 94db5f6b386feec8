import { useState } from "react";

import type { ClosetItem } from "@/api/generated/model";
import { useUnlinkItem } from "@/data/closets/hooks";
import { getErrorMessage } from "@/features/common/error-message";
import { Button } from "@/ui/button";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { showToast } from "@/ui/toast";

export function RemoveItemButton({ item, onRemoved }: { item: ClosetItem; onRemoved: () => void }) {
  const unlinkItem = useUnlinkItem();
  const [isConfirming, setIsConfirming] = useState(false);
  const { description } = item.catalogItem;

  async function handleRemove() {
    try {
      await unlinkItem.mutateAsync(item);
      showToast({ icon: "check", message: `Removed ${description}` });
      onRemoved();
    } catch (error) {
      showToast({ icon: "error", message: getErrorMessage(error) });
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label="Remove from closet"
        icon="delete"
        variant="dangerText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Remove ${description}?`}
          message="It will no longer be counted or reordered for this closet. Its past counts are kept."
          confirmLabel="Remove item"
          cancelLabel="Keep item"
          isDestructive
          onConfirm={handleRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
