import type { CatalogItem } from "@/api/generated/model";

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORDS = /[\p{L}\p{N}]+/gu;

function foldText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_ACCENTS, "").toLowerCase();
}

function splitWords(foldedText: string): string[] {
  return foldedText.match(WORDS) ?? [];
}

/**
 * Matches a text when each word of `query` is a prefix of one of its words, in any order.
 * Case, accents and punctuation are ignored. A query without words matches every text.
 */
export function createTextMatcher(query: string): (text: string) => boolean {
  const prefixes = splitWords(foldText(query));

  return (text) => {
    const foldedText = foldText(text);
    // The substring test rejects most of a large catalog without splitting it into words.
    if (!prefixes.every((prefix) => foldedText.includes(prefix))) return false;

    const words = splitWords(foldedText);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  };
}

/** Matches the words of an item's description and number, and its number without punctuation. */
export function createItemMatcher(
  query: string,
): (item: Pick<CatalogItem, "id" | "description">) => boolean {
  const matchesText = createTextMatcher(query);
  const queryCharacters = splitWords(query).join("").split("");
  const itemNumberPrefix = new RegExp(`^${queryCharacters.join("[\\W_]*")}`, "i");

  return ({ id, description }) => itemNumberPrefix.test(id) || matchesText(`${description} ${id}`);
}
