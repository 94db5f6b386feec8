import { parseGtin } from "./gtin";

export const GROUP_SEPARATOR = "\u001d";

/**
 * The elements of predefined length in the GS1 General Specifications, by the first two digits of
 * their application identifier. Every other element, known or not, ends at a group separator.
 */
const PREDEFINED_LENGTHS = [
  { prefix: /^00/, length: 20 },
  { prefix: /^(0[1-3]|41)/, length: 16 },
  { prefix: /^04/, length: 18 },
  { prefix: /^1[1-9]/, length: 8 },
  { prefix: /^20/, length: 4 },
  { prefix: /^3[1-6]/, length: 10 },
];

const BRACKETED_IDENTIFIER_START = /(?=\(\d{2,4}\))/;
const GTIN_ELEMENT = /^01\d{14}$/;

function splitConcatenatedElements(segment: string): string[] {
  const elements: string[] = [];
  let remainder = segment;
  while (remainder !== "") {
    const predefined = PREDEFINED_LENGTHS.find(({ prefix }) => prefix.test(remainder));
    const length = predefined?.length ?? remainder.length;
    elements.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return elements;
}

/** Returns each element as its application identifier followed by its value. */
function splitElements(text: string): string[] {
  if (text.startsWith("(")) {
    return text.split(BRACKETED_IDENTIFIER_START).map((element) => element.replace(/[() ]/g, ""));
  }
  return text.split(GROUP_SEPARATOR).flatMap(splitConcatenatedElements);
}

/** Reads the GTIN of an element string, as encoded (`01…10…`) or as printed (`(01)…(10)…`). */
export function parseElementStringGtin(text: string): string | null {
  const gtinElement = splitElements(text).find((element) => GTIN_ELEMENT.test(element));
  return gtinElement === undefined ? null : parseGtin(gtinElement.slice(2));
}
