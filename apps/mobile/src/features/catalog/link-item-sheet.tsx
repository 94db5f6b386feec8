import type { CatalogItem } from "@/api/generated/model";
import { useLinkItem } from "@/data/closets/hooks";
import { formatPackaging } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { RequestErrorNotice } from "@/features/common/request-error-notice";
import { ParLevelFields } from "@/features/par-levels/par-level-fields";
import { useParLevelsForm } from "@/features/par-levels/use-par-levels-form";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";
import { showToast } from "@/ui/toast";

interface LinkItemSheetProps {
  closetId: string;
  item: CatalogItem;
  onClose: () => void;
}

export function LinkItemSheet({ closetId, item, onClose }: LinkItemSheetProps) {
  const linkItem = useLinkItem();
  const form = useParLevelsForm({ par: null, max: null });

  function handleLinked() {
    onClose();
    showToast({ icon: "link", message: `Linked ${item.description}` });
  }

  function handleLink() {
    const levels = form.validateLevels();
    if (!levels) return;
    linkItem.mutate({ closetId, catalogItemId: item.id, ...levels }, { onSuccess: handleLinked });
  }

  return (
    <Sheet
      title={item.description}
      message={<ItemCaption size="label" itemNumber={item.id} details={[formatPackaging(item)]} />}
      onClose={onClose}
    >
      <ParLevelFields form={form} />
      {linkItem.error && <RequestErrorNotice error={linkItem.error} />}
      <Button label="Link to closet" isBusy={linkItem.isPending} onPress={handleLink} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
