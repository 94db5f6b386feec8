import type { CatalogItem } from "@/api/generated/model";
import { formatPackaging } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { Panel } from "@/ui/panel";
import { PanelTitle } from "@/ui/panel-title";

interface ConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function UnlistedItemPanel({
  item,
  onConfirm,
  onCancel,
}: ConfirmationProps & { item: CatalogItem }) {
  const details = [formatPackaging(item), !item.active && "Discontinued"];
  return (
    <Panel>
      <Chip label="Not on this closet's list" tone="info" />
      <PanelTitle
        title={item.description}
        message={<ItemCaption size="label" itemNumber={item.id} details={details} />}
      />
      <Button label="Add to this count" onPress={onConfirm} />
      <Button label="Keep scanning" variant="secondary" onPress={onCancel} />
    </Panel>
  );
}

interface SwitchClosetPanelProps extends ConfirmationProps {
  currentClosetName: string;
  scannedClosetName: string;
}

export function SwitchClosetPanel({
  currentClosetName,
  scannedClosetName,
  onConfirm,
  onCancel,
}: SwitchClosetPanelProps) {
  return (
    <Panel>
      <Chip label="Another closet" tone="info" />
      <PanelTitle
        title={`Switch to ${scannedClosetName}?`}
        message={`Your count of ${currentClosetName} is kept as a draft.`}
      />
      <Button label="Switch closet" onPress={onConfirm} />
      <Button label="Stay here" variant="secondary" onPress={onCancel} />
    </Panel>
  );
}
