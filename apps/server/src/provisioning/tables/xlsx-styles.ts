import { parseXml } from "@rgrove/parse-xml";
import { getFormatInfo } from "numfmt";

import { findElements } from "../../xml-elements.ts";

/** For each cell style, its number format if that spells a code, as 000000 and 000\-0000 do. */
export function getCodeFormats(stylesXml: string): (string | undefined)[] {
  const { root } = parseXml(stylesXml);
  if (!root) return [];

  const formatsById = new Map(
    findElements(root, "numFmts/numFmt")
      .map((element) => element.attributes)
      .filter(({ formatCode }) => formatCode && isCodeFormat(formatCode))
      .map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return findElements(root, "cellXfs/xf").map((style) =>
    formatsById.get(style.attributes.numFmtId),
  );
}

/** The type "number" excludes dates, currencies, percentages and thousands separators. */
function isCodeFormat(numberFormat: string): boolean {
  const { type, maxDecimals } = getFormatInfo(numberFormat);
  return type === "number" && maxDecimals === 0;
}
