import { useState } from "react";

import type { CatalogItem } from "@/api/generated/model";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { navigateBack } from "@/ui/screen-header";

import { CatalogPicker } from "./catalog-picker";
import { LinkItemSheet } from "./link-item-sheet";

/** Stays open after a link, because an admin who sets up a closet links many items in a row. */
export function LinkItemScreen({ closet, closetItems }: ClosetScreenProps) {
  const [selectedItem, setSelectedItem] = useState<CatalogItem | null>(null);
  const linkedItemIds = new Set(closetItems.map((item) => item.catalogItemId));

  function getUnavailableReason(item: CatalogItem) {
    if (linkedItemIds.has(item.id)) return "Already linked";
    return item.active ? null : "Discontinued";
  }

  return (
    <>
      <CatalogPicker
        title="Link item"
        getUnavailableReason={getUnavailableReason}
        onSelect={(item) => setSelectedItem(item)}
        onClose={navigateBack}
      />
      {selectedItem && (
        <LinkItemSheet
          closetId={closet.id}
          item={selectedItem}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}
