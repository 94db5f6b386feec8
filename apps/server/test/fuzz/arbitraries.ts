import * as fc from "fast-check";

const BOUNDARY_VALUES = [
  null,
  undefined,
  -1,
  0.5,
  2 ** 31,
  1e308,
  "",
  " ",
  "\0",
  "\uD800",
  "'\"\\%_:*&|!(){},",
  "x".repeat(10_000),
  "__proto__",
  "00000000-0000-0000-0000-000000000000",
  "0000-01-01T00:00:00Z",
  "2027-02-30T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
];

const SYNTAX_FRAGMENTS = [
  "",
  "<",
  ">",
  "&",
  '"',
  "\\",
  "\0",
  "{",
  "]",
  "-",
  "9999999999",
  "&#0;",
  "&#xD800;",
  "<!--",
  "<![CDATA[",
];

const URL_FRAGMENTS = [
  "%",
  "%0",
  "%00",
  "%FF",
  "%C0%AF",
  "%ED%A0%80",
  "%2F",
  "%5C",
  "%27",
  "%20",
  ":*",
  "!",
  "(",
  ",",
  "&",
  "=",
  "[]",
  "0",
  "a",
  "a".repeat(3_000),
];

/** `value` with one of its parts, at any depth, replaced by a boundary value or random JSON. */
export function replaceJsonPart(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
    fc.jsonValue({ maxDepth: 2 }),
  );
  if (typeof value !== "object" || value === null) return replacement;

  const nestedReplacements = Object.entries(value).map(([key, child]) =>
    replaceJsonPart(child).map((newChild) =>
      Array.isArray(value) ? value.with(Number(key), newChild) : { ...value, [key]: newChild },
    ),
  );
  return fc.oneof(replacement, { weight: 9, arbitrary: fc.oneof(...nestedReplacements) });
}

/** `text` cut short, or with a few characters replaced by a fragment of JSON or XML syntax. */
export function corruptText(text: string): fc.Arbitrary<string> {
  return fc
    .tuple(
      fc.noBias(fc.nat(text.length)),
      fc.constantFrom(0, 1, 5, text.length),
      fc.constantFrom(...SYNTAX_FRAGMENTS),
    )
    .map(
      ([index, deleteCount, fragment]) =>
        text.slice(0, index) + fragment + text.slice(index + deleteCount),
    );
}

/** `document` with the value of one attribute replaced by a boundary value. */
export function replaceXmlAttribute(document: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.constantFrom(...document.matchAll(/="[^"]*"/g)), fc.constantFrom(...BOUNDARY_VALUES))
    .map(
      ([match, value]) =>
        `${document.slice(0, match.index)}="${value}"${document.slice(match.index + match[0].length)}`,
    );
}

export const malformedUrlComponent = fc.string({
  unit: fc.constantFrom(...URL_FRAGMENTS),
  minLength: 1,
  maxLength: 4,
});
