// These name records of apps/server/dev/demo.

export const PASSWORD = "parline-demo";
export const COUNTER = "counter@lakeside.example";
export const ADMIN = "admin@lakeside.example";

/** Due today, with 40 items. The first three are GLOVES_M, GLOVES_L and GAUZE. */
export const MED_ROOM = { name: "3 West Med Room", qrCode: "PL-3WMR-0348" };
/** Never counted, with 5 items. */
export const INFUSION_SUITE = { name: "Infusion Suite", qrCode: "PL-NFSN-0305" };
/** Counted yesterday, and not ordered for since. */
export const PEDIATRICS = { name: "Pediatrics Supply", qrCode: "PL-PEDS-0220" };
export const EMPTY_CLOSET = { name: "4 East Overflow", qrCode: "PL-4EST-0431" };

export const GLOVES_M = { description: "Nitrile exam gloves, M", barcode: "614141101115" };
export const GLOVES_L = { description: "Nitrile exam gloves, L", barcode: "614141101481" };
export const GAUZE = { description: "Gauze sponge 4x4, sterile", barcode: "614141114801" };
export const SALINE = { description: "Saline flush 10 mL", barcode: "614141141449" };
/** In the catalog, and not in MED_ROOM. */
export const HYDROCOLLOID = { description: "Hydrocolloid dressing 4x4", barcode: "614141121090" };
