import { getDaysBetween, getElapsedDays, toCalendarDate } from "@/domain/calendar-date";

describe("toCalendarDate", () => {
  test.each([
    ["America/Los_Angeles", "2027-01-11"],
    ["UTC", "2027-01-12"],
  ])("gives the date of 01:30 UTC on 12 January in %s as %s", (timeZone, expectedDate) => {
    expect(toCalendarDate("2027-01-12T01:30:00Z", timeZone)).toBe(expectedDate);
  });

  test("follows daylight saving time", () => {
    expect(toCalendarDate(new Date("2027-07-01T05:30:00Z"), "America/Chicago")).toBe("2027-07-01");
  });
});

describe("getDaysBetween", () => {
  test("counts whole days across a daylight saving change", () => {
    expect(getDaysBetween("2027-03-01", "2027-04-01")).toBe(31);
  });

  test("is negative for an earlier date", () => {
    expect(getDaysBetween("2027-01-02", "2026-12-29")).toBe(-4);
  });
});

describe("getElapsedDays", () => {
  test("includes fractions of a day", () => {
    expect(getElapsedDays("2027-01-01T00:00:00Z", "2027-01-02T06:00:00-06:00")).toBe(1.5);
  });
});
