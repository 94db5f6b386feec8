import { formatDueDate } from "@/features/closets/closet-text";

import { buildCloset } from "../../support/builders";
import { CALENDAR } from "../../support/calendar";

test.each([
  ["2027-01-11", "Due Jan 11 · yesterday"],
  ["2027-01-12", "Due today"],
  ["2027-01-19", "Due Jan 19 · in 7 days"],
  ["2027-01-20", "Next count Jan 20"],
])("on 12 January 2027, a due date of %s reads %s", (nextDueDate, expectedText) => {
  expect(formatDueDate(buildCloset({ nextDueDate }), CALENDAR)).toBe(expectedText);
});
