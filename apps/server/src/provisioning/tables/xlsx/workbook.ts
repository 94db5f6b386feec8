import type { Sheet } from "../sheet.ts";
import { type Archive, openArchive, type Part } from "./archive.ts";
import { createNumberConverters } from "./number-formats.ts";
import { parseSharedStrings } from "./strings.ts";
import { parseWorksheet } from "./worksheet.ts";
import { type Attributes, listAttributes } from "./xml-visitor.ts";

/**
 * Reads the workbook's XML parts directly, because read-excel-file hides the number formats and
 * error values on which an item number or a price depends.
 */
export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await parseSheets(await openArchive(bytes));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read the workbook (${reason}). Save it again as .xlsx or CSV.`, {
      cause: error,
    });
  }
}

async function parseSheets(archive: Archive): Promise<Sheet[]> {
  const workbook = archive.getPart("workbook.xml");
  const relationshipsPart = archive.getPart("_rels/workbook.xml.rels");
  const relationships = await listAttributes(relationshipsPart, "Relationships", "Relationship");
  function findRelatedPart(isMatch: (relationship: Attributes) => boolean): Part | undefined {
    const target = relationships.find(isMatch)?.Target;
    return target ? archive.getPart(target) : undefined;
  }

  const styles = findRelatedPart(({ Type = "" }) => Type.endsWith("/styles"));
  const strings = findRelatedPart(({ Type = "" }) => Type.endsWith("/sharedStrings"));
  const tables = {
    numberConverters: styles ? await createNumberConverters(styles, await readEpoch(workbook)) : [],
    sharedStrings: strings ? await parseSharedStrings(strings) : [],
  };
  const sheets: Sheet[] = [];
  for (const { name = "", id } of await listAttributes(workbook, "sheets", "sheet")) {
    const worksheet = findRelatedPart(({ Id }) => Id === id);
    if (worksheet) sheets.push({ name, rows: await parseWorksheet(worksheet, tables) });
  }
  return sheets;
}

async function readEpoch(workbook: Part): Promise<Date> {
  const [{ date1904 } = {}] = await listAttributes(workbook, "workbook", "workbookPr");
  return new Date(date1904 === "1" || date1904 === "true" ? "1904-01-01" : "1899-12-30");
}
