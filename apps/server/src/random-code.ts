import { randomInt } from "node:crypto";

/** Omits 0, 1, I, L, O and U, which are misread when a code is typed from paper. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH = 4;

/** Returns hyphenated groups of four characters, such as 7K3M-9QXD: 19.6 random bits a group. */
export function generateRandomCode(groupCount: number): string {
  return Array.from({ length: groupCount }, generateGroup).join("-");
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}
