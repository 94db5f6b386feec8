import type { CountRow } from "@/domain/count-session";
import { getUnitName } from "@/domain/unit-of-measure";
import { formatParLevels } from "@/features/common/format-item";
import { formatNumber } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";

/** The text after the item number: the unit that the quantity is in, and any exception. */
export function describeRow({ catalogItem, closetItem, addedByScan }: CountRow): string {
  const origin = addedByScan ? "Added by scan" : "Added";
  return joinDetails(
    getUnitName(catalogItem.unitOfMeasure),
    !catalogItem.active && "Discontinued",
    !closetItem && origin,
  );
}

/** The extra line of the active row. */
export function describeLevels({ closetItem }: CountRow): string {
  if (!closetItem) return "Not on this closet's list";
  const { lastQuantity } = closetItem;
  return joinDetails(
    formatParLevels(closetItem),
    lastQuantity !== null && `Last ${formatNumber(lastQuantity)}`,
  );
}
