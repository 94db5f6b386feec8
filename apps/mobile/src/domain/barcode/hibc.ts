/** A character's index is its value in the modulo 43 check. */
const CHARACTER_SET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%";

// A 4-character labeler code, a product number of 1 to 18 characters, and a unit of measure digit.
const PRIMARY_DATA = "[A-Z][A-Z0-9]{3}[A-Z0-9]{1,18}[0-9]";
// Secondary data after "/" shares the final check character with the primary data.
const SINGLE_SYMBOL = new RegExp(`^\\+(${PRIMARY_DATA})(?:/.+)?.$`);
// Some labels append a complete secondary symbol, so the primary keeps its own check character.
const PRIMARY_BEFORE_SECONDARY_SYMBOL = new RegExp(`^\\+(${PRIMARY_DATA}).(?=\\+[0-9$])`);

function hasValidCheckCharacter(symbol: string): boolean {
  const values = symbol.split("").map((character) => CHARACTER_SET.indexOf(character));
  if (values.includes(-1)) return false;
  const dataSum = values.slice(0, -1).reduce((sum, value) => sum + value, 0);
  return dataSum % CHARACTER_SET.length === values.at(-1);
}

/** The printed form is enclosed in asterisks, and shows a space check character as "_". */
function toEncodedForm(text: string): string {
  return text.replace(/^\*(.*)\*$/, "$1").replace(/_$/, " ");
}

/** Returns the labeler, product and unit of an HIBC code, or `null` when its check fails. */
export function parseHibcPrimaryData(text: string): string | null {
  const encodedText = toEncodedForm(text);
  for (const pattern of [SINGLE_SYMBOL, PRIMARY_BEFORE_SECONDARY_SYMBOL]) {
    const [symbol, primaryData] = pattern.exec(encodedText) ?? [];
    if (symbol && primaryData && hasValidCheckCharacter(symbol)) return primaryData;
  }
  return null;
}
