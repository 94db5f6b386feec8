import type { Scan } from "@/domain/barcode/barcode-format";

/** Codes as they would be printed in the server's demo clinic. */
export const DEMO_CODES: (Scan & { label: string })[] = [
  { label: "3 West door", text: "PL-3WMR-0348", format: "qr-code" },
  { label: "ICU door", text: "PL-CCSP-0312", format: "qr-code" },
  { label: "Another account's door", text: "PL-HRBR-0001", format: "qr-code" },
  { label: "Gloves", text: "614141101115", format: "upc-a" },
  { label: "Saline", text: "]d201006141411414491728013110LOT7", format: "data-matrix" },
  { label: "Unlisted item", text: "0614141121090", format: "ean-13" },
  { label: "Lot code", text: "]C11728013110LOT7", format: "code-128" },
  { label: "Unknown barcode", text: "9520000000004", format: "ean-13" },
];
