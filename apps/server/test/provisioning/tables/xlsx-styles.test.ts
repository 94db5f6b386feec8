import { expect, test } from "vitest";

import { getCodeFormats } from "../../../src/provisioning/tables/xlsx-styles.ts";

test("reads a number format whatever the order of its attributes", () => {
  const stylesXml = `<styleSheet>
    <numFmts><numFmt formatCode="000000" numFmtId="164"/></numFmts>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
  </styleSheet>`;

  expect(getCodeFormats(stylesXml)).toEqual([undefined, "000000"]);
});
