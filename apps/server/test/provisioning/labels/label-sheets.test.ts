import { expect, test } from "vitest";

import { DOOR_LABEL_SHEETS, getLabelBox } from "../../../src/provisioning/labels/label-sheets.ts";

const LETTER_PAGE = { width: 612, height: 792 };

test.each([
  [0, 11.25, 36],
  [1, 312.75, 36],
  [9, 312.75, 612],
])("door label %i on letter paper starts at %d, %d points", (index, x, y) => {
  const box = getLabelBox(DOOR_LABEL_SHEETS.letter, LETTER_PAGE, index);

  expect(box).toEqual({ x, y, width: 288, height: 144 });
});
