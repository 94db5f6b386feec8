import type { CatalogItem } from "@/api/generated/model";
import type { ParLevels } from "@/domain/par-levels";
import { getUnitName } from "@/domain/unit-of-measure";

import { formatNumber } from "./format-number";
import { joinDetails } from "./join-details";

export function formatParLevels({ par, max }: ParLevels): string {
  return joinDetails(`Par ${formatNumber(par)}`, `Max ${formatNumber(max)}`);
}

export function formatPackaging({ unitOfMeasure, packSize }: CatalogItem): string {
  return joinDetails(getUnitName(unitOfMeasure), `Pack of ${formatNumber(packSize)}`);
}
