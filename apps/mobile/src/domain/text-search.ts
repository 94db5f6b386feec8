import type { CatalogItem } from "@/api/generated/model";

const PRINTABLE_ASCII = /^[ -~]*$/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATOR = /[^\p{L}\p{N}]/u;

function foldText(text: string): string {
  // A search folds every description of the catalog, and normalization is its slowest step.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text.normalize("NFD").replace(COMBINING_ACCENTS, "").toLowerCase();
}

function getQueryWords(query: string): string[] {
  return foldText(query)
    .split(WORD_SEPARATOR)
    .filter((word) => word !== "");
}

function hasWordWithPrefix(text: string, prefix: string): boolean {
  for (let index = text.indexOf(prefix); index !== -1; index = text.indexOf(prefix, index + 1)) {
    if (index === 0 || WORD_SEPARATOR.test(text.charAt(index - 1))) return true;
  }
  return false;
}

/**
 * Matches a text when each word of `query` is a prefix of one of its words, in any order.
 * Case, accents and punctuation are ignored. A query without words matches every text.
 */
export function createTextMatcher(query: string): (text: string) => boolean {
  const prefixes = getQueryWords(query);

  return (text) => {
    const foldedText = foldText(text);
    return prefixes.every((prefix) => hasWordWithPrefix(foldedText, prefix));
  };
}

/** Matches the words of an item's description and number, and its number without punctuation. */
export function createItemMatcher(
  query: string,
): (item: Pick<CatalogItem, "id" | "description">) => boolean {
  const matchesText = createTextMatcher(query);
  const queryCharacters = getQueryWords(query).join("").split("");
  const itemNumberPrefix = new RegExp(`^${queryCharacters.join("[\\W_]*")}`, "i");

  return ({ id, description }) => itemNumberPrefix.test(id) || matchesText(`${description} ${id}`);
}
