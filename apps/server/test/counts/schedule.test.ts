import { expect, test } from "vitest";

import { calculateSchedule } from "../../src/counts/schedule.ts";

const closet = {
  lastCountedAt: null,
  nextDueDate: "2027-01-11",
  countFrequencyDays: 14,
  timeZone: "UTC",
};

test.for([
  {
    timeZone: "America/Los_Angeles",
    submittedAt: "2027-01-11T17:30-08:00",
    expected: "2027-01-25",
  },
  { timeZone: "Pacific/Auckland", submittedAt: "2027-01-12T06:00+13:00", expected: "2027-01-26" },
  { timeZone: "America/Chicago", submittedAt: "2027-03-07T23:30-06:00", expected: "2027-03-21" },
  { timeZone: "UTC", submittedAt: "2028-02-20T12:00Z", expected: "2028-03-05" },
])(
  "a count at $submittedAt in $timeZone is due again 14 days later, on $expected",
  ({ timeZone, submittedAt, expected }) => {
    const schedule = calculateSchedule({ ...closet, timeZone }, new Date(submittedAt));

    expect(schedule.nextDueDate).toBe(expected);
  },
);

test("keeps the schedule of a newer count", () => {
  const newerSchedule = { lastCountedAt: new Date("2027-01-12T11:00Z"), nextDueDate: "2027-01-26" };

  const schedule = calculateSchedule(
    { ...closet, ...newerSchedule },
    new Date("2027-01-11T09:00Z"),
  );

  expect(schedule).toEqual(newerSchedule);
});
