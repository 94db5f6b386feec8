import { posix } from "node:path";

import { unzipSync } from "fflate";

import type { Sheet } from "../sheet.ts";
import { createNumberConverters } from "./number-formats.ts";
import { parseSharedStrings } from "./strings.ts";
import { parseWorksheet } from "./worksheet.ts";
import { type Attributes, listAttributes } from "./xml-visitor.ts";

const MAX_UNPACKED_MEGABYTES = 500;

/**
 * Reads the workbook's XML parts directly, because read-excel-file hides the number formats and
 * error values on which an item number or a price depends.
 */
export function parseWorkbook(archive: Buffer): Sheet[] {
  try {
    return parseSheets(archive);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read the workbook (${reason}). Save it again as .xlsx or CSV.`, {
      cause: error,
    });
  }
}

function parseSheets(archive: Buffer): Sheet[] {
  const workbookXml = readPart(archive, "workbook.xml");
  const relationshipsXml = readPart(archive, "_rels/workbook.xml.rels");
  const relationships = listAttributes(relationshipsXml, "Relationships", "Relationship");
  function readRelatedPart(isMatch: (relationship: Attributes) => boolean): Uint8Array {
    const target = relationships.find(isMatch)?.Target;
    return target ? readPart(archive, target) : new Uint8Array();
  }

  const stylesXml = readRelatedPart(({ Type = "" }) => Type.endsWith("/styles"));
  const stringsXml = readRelatedPart(({ Type = "" }) => Type.endsWith("/sharedStrings"));
  const tables = {
    numberConverters: createNumberConverters(stylesXml, getEpoch(workbookXml)),
    sharedStrings: parseSharedStrings(stringsXml),
  };
  return listAttributes(workbookXml, "sheets", "sheet").map(({ name = "", id }) => {
    const worksheetXml = readRelatedPart(({ Id }) => Id === id);
    return { name, rows: parseWorksheet(worksheetXml, tables) };
  });
}

/** `target` is an absolute path in the archive, or relative to its xl directory. */
function readPart(archive: Buffer, target: string): Uint8Array {
  const path = posix.resolve("/xl", target).slice(1);
  let unpackedBytes = 0;
  const files = unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
        throw new RangeError(`it unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
      }
      return name === path;
    },
  });
  if (!files[path]) throw new Error(`${path} is missing`);
  return files[path];
}

function getEpoch(workbookXml: Uint8Array): Date {
  const date1904 = listAttributes(workbookXml, "workbook", "workbookPr")[0]?.date1904;
  return new Date(date1904 === "1" || date1904 === "true" ? "1904-01-01" : "1899-12-30");
}
