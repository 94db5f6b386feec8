import { useState } from "react";

import type { CatalogItem, Closet } from "@/api/generated/model";
import { submitCountBodyLinesMax } from "@/api/generated/schemas";
import { useIsAdmin } from "@/data/auth/hooks";
import { useCountActions } from "@/data/counts/hooks";
import type { CountRow } from "@/domain/count-session";
import { CatalogPicker } from "@/features/catalog/catalog-picker";
import { LinkItemSheet } from "@/features/catalog/link-item-sheet";
import { formatCount } from "@/features/common/format-number";
import { Overlay } from "@/ui/overlay";
import { showToast } from "@/ui/toast";

import { useCountContext, useCountView } from "./count-context";
import { CountScanner } from "./count-scanner";

const COUNT_FULL_MESSAGE = `A count holds at most ${formatCount(submitCountBodyLinesMax, "item")}.`;

/** The scanner and the catalog share one overlay: iOS cannot swap two modals in one render. */
export function CountOverlay({ rows, closets }: { rows: CountRow[]; closets: Closet[] }) {
  const { sessionId, closetId, view } = useCountContext();
  const overlay = useCountView((state) => state.overlay);
  const query = useCountView((state) => state.query);
  const isAdmin = useIsAdmin();
  const { addLine } = useCountActions();
  const [itemToLink, setItemToLink] = useState<CatalogItem | null>(null);

  function selectItem(item: CatalogItem, scanText: string | null) {
    const isListed = rows.some((row) => row.catalogItem.id === item.id);
    if (!isListed && rows.length >= submitCountBodyLinesMax) {
      view.closeOverlay();
      showToast({ icon: "error", message: COUNT_FULL_MESSAGE });
      return;
    }
    if (!isListed) addLine(sessionId, item, scanText !== null);
    view.jumpToItem(item.id, scanText);

    if (!isListed && isAdmin && item.active) {
      const action = { label: "Link to closet", onPress: () => setItemToLink(item) };
      showToast({ icon: "add", message: "Added to this count", position: "top", action });
    }
  }

  if (itemToLink) {
    return (
      <LinkItemSheet closetId={closetId} item={itemToLink} onClose={() => setItemToLink(null)} />
    );
  }
  if (!overlay) return null;
  return (
    <Overlay label="Find an item" onClose={view.closeOverlay}>
      {overlay === "scanner" ? (
        <CountScanner rows={rows} closets={closets} onAddItem={selectItem} />
      ) : (
        <CatalogPicker
          title="Add item"
          initialQuery={query ?? ""}
          onSelect={selectItem}
          onClose={view.closeOverlay}
        />
      )}
    </Overlay>
  );
}
