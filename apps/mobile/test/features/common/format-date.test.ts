import {
  formatDate,
  formatDayAndTime,
  formatRelativeDate,
  formatTimeOrDay,
} from "@/features/common/format-date";

import { CALENDAR } from "../../support/calendar";

test.each([
  ["2027-01-08", "Jan 8"],
  ["2026-12-25", "Dec 25"],
  ["2026-01-08", "Jan 8, 2026"],
  ["2028-01-08", "Jan 8, 2028"],
])("on 12 January 2027, formats %s as %s", (date, expectedText) => {
  expect(formatDate(date, CALENDAR)).toBe(expectedText);
});

test.each([
  ["2027-01-08", "4 days ago"],
  ["2027-01-11", "yesterday"],
  ["2027-01-12", "today"],
  ["2027-01-13", "tomorrow"],
  ["2027-01-15", "in 3 days"],
])("on 12 January 2027, %s is %s", (date, expectedText) => {
  expect(formatRelativeDate(date, CALENDAR)).toBe(expectedText);
});

test("gives the day and time in the account's time zone", () => {
  const calendar = { ...CALENDAR, timeZone: "America/Los_Angeles" };

  expect(formatDayAndTime("2027-01-12T01:30:00Z", calendar)).toMatch(/^Jan 11, 5:30\sPM$/);
});

test("gives only the time for today, and only the day for another day", () => {
  expect(formatTimeOrDay("2027-01-12T14:12:00Z", CALENDAR)).toMatch(/^8:12\sAM$/);
  expect(formatTimeOrDay("2027-01-11T14:12:00Z", CALENDAR)).toBe("Jan 11");
});
