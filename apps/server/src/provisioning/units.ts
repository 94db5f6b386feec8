/** The common UN/CEFACT Recommendation 20 codes, under the names that the app shows. */
const UNITS = [
  { code: "BG", name: "Bag" },
  { code: "BO", name: "Bottle" },
  { code: "BX", name: "Box" },
  { code: "CA", name: "Can" },
  { code: "CS", name: "Case" },
  { code: "CT", name: "Carton" },
  { code: "EA", name: "Each" },
  { code: "JR", name: "Jar" },
  { code: "KT", name: "Kit" },
  { code: "PK", name: "Package" },
  { code: "PR", name: "Pair" },
  { code: "RO", name: "Roll" },
  { code: "TU", name: "Tube" },
  { code: "VI", name: "Vial" },
];

/** Returns `code` itself when it has no known name. */
export function getUnitName(code: string): string {
  return UNITS.find((unit) => unit.code === code)?.name ?? code;
}

const CODES_BY_NAME = new Map(UNITS.map(({ code, name }) => [name.toUpperCase(), code]));

/** Accepts a code or a known name, in any letter case. */
export function getUnitCode(codeOrName: string): string {
  const text = codeOrName.toUpperCase();
  return CODES_BY_NAME.get(text) ?? text;
}
