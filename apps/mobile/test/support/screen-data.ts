import { ApiError } from "@/api/errors";
import type { CatalogItem, ClosetItem } from "@/api/generated/model";

import { buildCatalogItem, buildCloset, buildClosetItem } from "./builders";

/** Tuesday, 12 January 2027, 9:00 AM in the account's time zone. */
export const NOW = "2027-01-12T15:00:00.000Z";

export const CLOSET = buildCloset({ nextDueDate: "2027-01-12", countFrequencyDays: 14 });
export const CLOSET_URL = `/closets/${CLOSET.id}`;
export const ICU_CLOSET = buildCloset({
  id: "closet-2",
  name: "ICU Clean Supply",
  locationText: "Building B · Floor 2",
  qrCode: "PL-CCSP-0312",
});

export const GLOVES = buildCatalogItem({ id: "GLV-2041", description: "Gloves" });
export const GAUZE = buildCatalogItem({ id: "WND-1180", description: "Gauze" });
export const SALINE = buildCatalogItem({ id: "IVT-4144", description: "Saline" });

// The default closet holds neither of these.
export const TAPE = buildCatalogItem({ id: "WND-2207", description: "Tape" });
export const SWABS = buildCatalogItem({ id: "LAB-1104", description: "Swabs" });

/** Each item has par 10 and max 30. */
export function buildClosetItems(...catalogItems: CatalogItem[]): ClosetItem[] {
  return catalogItems.map((catalogItem) => buildClosetItem({ catalogItem }));
}

export const SERVER_ERROR = new ApiError(500, "internal_error", "Connection pool exhausted");
export const FORBIDDEN_ERROR = new ApiError(403, "forbidden", "Forbidden");
export const UNKNOWN_CLOSET_ERROR = new ApiError(404, "not_found", "Closet not on your account");
