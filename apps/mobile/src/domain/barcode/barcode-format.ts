/** The camera library's names for symbologies. A typed code is `unknown`. */
export type BarcodeFormat =
  | "aztec"
  | "codabar"
  | "code-128"
  | "code-39"
  | "code-93"
  | "data-matrix"
  | "ean-13"
  | "ean-8"
  | "itf"
  | "pdf-417"
  | "qr-code"
  | "upc-a"
  | "upc-e"
  | "unknown";

export interface Scan {
  text: string;
  format: BarcodeFormat;
}
