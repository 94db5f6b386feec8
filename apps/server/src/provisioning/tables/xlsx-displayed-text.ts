import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from "fflate";
import { format } from "numfmt";

import { getCodeFormats } from "./xlsx-styles.ts";

const MAX_UNPACKED_MEGABYTES = 500;
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const ERROR_TYPE_PATTERN = /(<c [^>]*)t="e"/g;

/** A formula without a stored result, as scripts write it. */
const UNCALCULATED_FORMULA_PATTERN =
  /(<c r="\w+")(?: s="\d+")?><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Searching the bytes for these spares decoding and rewriting most worksheets. */
const MISSING_VALUE_MARKERS = [' t="e"', "</f></c>", "</f><v/>", "</f><v />", "</f><v></v>"];

/** Captures the cell reference, the style index and the digits of a cell with a whole number. */
const STYLED_INTEGER_PATTERN =
  /<c r="(\w+)" s="(\d+)"(?: t="n")?>(?:<f[^>]*>[^<]*(?:<\/f>)?)?<v>(\d{1,15})(?:\.0)?<\/v>/g;

/**
 * Returns the workbook with text in the cells that read-excel-file would misread. It returns #N/A or
 * an uncalculated formula as a blank, which would erase a stored value, and 123 in the number format
 * 000000 as 123, which is a different item number than 000123.
 */
export function storeDisplayedText(workbook: Buffer): Buffer {
  const files = unpackWorkbook(workbook);
  const styles = files["xl/styles.xml"];
  const codeFormats = styles ? getCodeFormats(strFromU8(styles)) : [];
  const hasCodeFormat = codeFormats.some((codeFormat) => codeFormat !== undefined);
  const affectedSheets = Object.entries(files).filter(
    ([path, content]) =>
      WORKSHEET_PATH_PATTERN.test(path) && (hasCodeFormat || hasCellWithoutValue(content)),
  );
  if (affectedSheets.length === 0) return workbook;

  for (const [path, content] of affectedSheets) {
    files[path] = strToU8(rewriteCells(strFromU8(content), codeFormats));
  }
  return Buffer.from(zipSync(files, { level: 0 }).buffer);
}

function unpackWorkbook(workbook: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(workbook, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
        throw new RangeError(`it unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
      }
      return true;
    },
  });
}

function hasCellWithoutValue({ buffer, byteOffset, length }: Uint8Array): boolean {
  const worksheet = Buffer.from(buffer, byteOffset, length);
  return MISSING_VALUE_MARKERS.some((marker) => worksheet.includes(marker));
}

function rewriteCells(worksheetXml: string, codeFormats: (string | undefined)[]): string {
  function formatInteger(cellXml: string, reference: string, styleIndex: string, digits: string) {
    const codeFormat = codeFormats[Number(styleIndex)];
    if (!codeFormat) return cellXml;
    const text = format(codeFormat, Number(digits))
      .replaceAll("&", "&amp;")
      .replaceAll("<", "&lt;");
    return `<c r="${reference}" t="str"><v>${text}</v>`;
  }

  return worksheetXml
    .replaceAll(ERROR_TYPE_PATTERN, '$1t="str"')
    .replaceAll(UNCALCULATED_FORMULA_PATTERN, '$1 t="str"><v>#UNCALCULATED!</v></c>')
    .replaceAll(STYLED_INTEGER_PATTERN, formatInteger);
}
