// ISO/IEC 15424: a reader may prefix the data with "]", a symbology letter and a modifier.
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z][0-9A-Za-z]/;
const GS1_SYMBOLOGY_IDENTIFIER = /^\](C1|d2|e0|Q3)/;

export function removeSymbologyIdentifier(scannedText: string): string {
  return scannedText.replace(SYMBOLOGY_IDENTIFIER, "");
}

export function hasGs1SymbologyIdentifier(scannedText: string): boolean {
  return GS1_SYMBOLOGY_IDENTIFIER.test(scannedText);
}
