import { createItemMatcher, createTextMatcher } from "@/domain/text-search";

describe("createTextMatcher", () => {
  test.each([
    { behavior: "matches prefixes in any order", query: "glo nit", text: "Nitrile exam gloves" },
    { behavior: "ignores case", query: "NITRILE", text: "Nitrile exam gloves" },
    { behavior: "ignores accents in the text", query: "creme", text: "Crème barrière" },
    { behavior: "ignores accents in the query", query: "stérile", text: "Sterile drape" },
    { behavior: "ignores punctuation in the query", query: "(gauze)* [4x4", text: "Gauze 4x4" },
    { behavior: "splits words at punctuation", query: "free", text: "Latex-free tourniquet" },
    { behavior: "matches other alphabets", query: "бин", text: "Стерильный Бинт" },
    { behavior: "looks past a match inside a word", query: "ape", text: "Drape with aperture" },
    { behavior: "matches any text for a query without words", query: " - ", text: "Gauze" },
  ])("$behavior", ({ query, text }) => {
    expect(createTextMatcher(query)(text)).toBe(true);
  });

  test("requires every word of the query", () => {
    expect(createTextMatcher("vinyl gloves")("Nitrile exam gloves")).toBe(false);
  });

  test("does not match the middle of a word", () => {
    expect(createTextMatcher("love")("Nitrile exam gloves")).toBe(false);
  });
});

describe("createItemMatcher", () => {
  const gloves = { id: "GLV-2041", description: "Nitrile exam gloves, M" };

  test.each(["GLV-2041", "glv2041", "2041", "nitrile 204"])("finds GLV-2041 by %j", (query) => {
    expect(createItemMatcher(query)(gloves)).toBe(true);
  });

  test("does not match another item number", () => {
    expect(createItemMatcher("GLV-2042")(gloves)).toBe(false);
  });
});
