import {
  type ClosetStatus,
  getAlreadyCountedAt,
  getClosetStatus,
  getScheduleStatus,
} from "@/domain/closet-status";
import type { CountSessionStatus } from "@/domain/count-session";

import { buildCloset, buildCountSession } from "../support/builders";

const JANUARY_11 = "2027-01-11T15:00:00Z";
const TIME_ZONE = "America/Chicago";

describe("getScheduleStatus", () => {
  test.each([
    ["upcoming", "2027-01-17"],
    ["due", "2027-01-18"],
    ["due", "2027-01-25"],
    ["overdue", "2027-01-26"],
  ])("a closet due on 25 January is %s on %s", (expectedStatus, today) => {
    const closet = buildCloset({
      nextDueDate: "2027-01-25",
      countFrequencyDays: 14,
      lastCountedAt: JANUARY_11,
    });

    expect(getScheduleStatus(closet, today)).toBe(expectedStatus);
  });

  test.each([
    ["upcoming", "2027-01-14"],
    ["due", "2027-01-15"],
  ])("a weekly closet counted on 11 January is %s on %s", (expectedStatus, today) => {
    const closet = buildCloset({
      nextDueDate: "2027-01-18",
      countFrequencyDays: 7,
      lastCountedAt: JANUARY_11,
    });

    expect(getScheduleStatus(closet, today)).toBe(expectedStatus);
  });

  test("a daily closet stops being due on the day it is counted", () => {
    const closet = buildCloset({
      nextDueDate: "2027-01-12",
      countFrequencyDays: 1,
      lastCountedAt: JANUARY_11,
    });

    expect(getScheduleStatus(closet, "2027-01-11")).toBe("upcoming");
  });

  test("a weekly closet that was never counted keeps the 7-day window", () => {
    const closet = buildCloset({
      nextDueDate: "2027-01-18",
      countFrequencyDays: 7,
      lastCountedAt: null,
    });

    expect(getScheduleStatus(closet, "2027-01-11")).toBe("due");
  });
});

describe("getClosetStatus", () => {
  const overdueCloset = buildCloset({ nextDueDate: "2027-01-08" });

  test.each<[CountSessionStatus[], ClosetStatus]>([
    [["draft", "queued", "failed"], "uploadFailed"],
    [["draft", "queued"], "pendingUpload"],
    [["draft", "submitting"], "pendingUpload"],
    [["draft", "submitted"], "inProgress"],
    [["submitted"], "overdue"],
  ])("an overdue closet with the counts %j is %s", (statuses, expectedStatus) => {
    const sessions = statuses.map((status) => buildCountSession({ status }));

    expect(getClosetStatus(overdueCloset, sessions, "2027-01-12")).toBe(expectedStatus);
  });

  test("ignores the counts of other closets", () => {
    const sessions = [buildCountSession({ closetId: "other-closet", status: "failed" })];

    expect(getClosetStatus(overdueCloset, sessions, "2027-01-12")).toBe("overdue");
  });
});

describe("getAlreadyCountedAt", () => {
  const monthlyCloset = buildCloset({
    lastCountedAt: JANUARY_11,
    countFrequencyDays: 30,
    nextDueDate: "2027-02-10",
  });

  test("returns the last count until the closet is due in the account's time zone", () => {
    const eveningBeforeDue = new Date("2027-02-02T23:00:00-06:00");

    expect(getAlreadyCountedAt(monthlyCloset, [], eveningBeforeDue, TIME_ZONE)).toBe(JANUARY_11);
  });

  test("returns null once the closet is due", () => {
    const firstDueDay = new Date("2027-02-03T00:00:00-06:00");

    expect(getAlreadyCountedAt(monthlyCloset, [], firstDueDay, TIME_ZONE)).toBeNull();
  });

  test("returns a due closet's last count while it is younger than half the frequency", () => {
    const closet = buildCloset({
      lastCountedAt: JANUARY_11,
      countFrequencyDays: 10,
      nextDueDate: "2027-01-21",
    });
    const fourDaysLater = new Date("2027-01-15T15:00:00Z");

    expect(getAlreadyCountedAt(closet, [], fourDaysLater, TIME_ZONE)).toBe(JANUARY_11);
  });

  test("returns a count that is queued on this phone", () => {
    const closet = buildCloset({ lastCountedAt: null });
    const sessions = [buildCountSession({ status: "queued", submittedAt: JANUARY_11 })];

    expect(getAlreadyCountedAt(closet, sessions, new Date(JANUARY_11), TIME_ZONE)).toBe(JANUARY_11);
  });

  test("ignores a count that the server refused", () => {
    const closet = buildCloset({ lastCountedAt: null });
    const sessions = [buildCountSession({ status: "failed", submittedAt: JANUARY_11 })];

    expect(getAlreadyCountedAt(closet, sessions, new Date(JANUARY_11), TIME_ZONE)).toBeNull();
  });
});
