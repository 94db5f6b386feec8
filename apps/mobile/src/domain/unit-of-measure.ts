/** UN/CEFACT Recommendation 20 codes that suppliers use for consumables. */
const UNIT_NAMES: Record<string, string> = {
  AM: "Ampoule",
  BE: "Bundle",
  BG: "Bag",
  BO: "Bottle",
  BX: "Box",
  C62: "Unit",
  CA: "Can",
  CS: "Case",
  CT: "Carton",
  CY: "Cylinder",
  DZN: "Dozen",
  EA: "Each",
  GLL: "Gallon",
  H87: "Piece",
  JR: "Jar",
  KT: "Kit",
  LTR: "Liter",
  PA: "Packet",
  PD: "Pad",
  PK: "Package",
  PL: "Pail",
  PR: "Pair",
  PU: "Tray",
  RL: "Reel",
  RM: "Ream",
  RO: "Roll",
  SET: "Set",
  ST: "Sheet",
  TU: "Tube",
  VI: "Vial",
};

/** Returns `code` itself when it has no known name. */
export function getUnitName(code: string): string {
  return UNIT_NAMES[code] ?? code;
}
