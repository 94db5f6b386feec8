import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { correctClockSkew } from "../../src/counts/clock-skew.ts";
import { submitCountRequestSchema } from "../../src/counts/schemas.ts";
import { buildCountRequest } from "../support/builders.ts";

function receiveAtNoon(phoneTimes: { submittedAt: string; sentAt: string }) {
  const request = buildCountRequest(randomUUID(), { GLOVES: 4 }, phoneTimes);
  return correctClockSkew(
    submitCountRequestSchema.parse(request),
    new Date("2027-01-11T12:00:00Z"),
  );
}

test("keeps the submit time when the clocks differ by 5 minutes", () => {
  const count = receiveAtNoon({
    submittedAt: "2027-01-11T09:00:00Z",
    sentAt: "2027-01-11T11:55:00Z",
  });

  expect(count.submittedAt).toEqual(new Date("2027-01-11T09:00:00Z"));
});

test("shifts the submit time of a phone that is a day behind", () => {
  const count = receiveAtNoon({
    submittedAt: "2027-01-10T09:00:00Z",
    sentAt: "2027-01-10T12:00:00Z",
  });

  expect(count.submittedAt).toEqual(new Date("2027-01-11T09:00:00Z"));
});

test("shifts every time of a phone that is a year ahead", () => {
  const expected = new Date("2027-01-11T09:00:00Z");

  const count = receiveAtNoon({
    submittedAt: "2028-01-11T09:00:00Z",
    sentAt: "2028-01-11T12:00:00Z",
  });

  expect(count).toMatchObject({
    startedAt: expected,
    submittedAt: expected,
    lines: [{ countedAt: expected }],
  });
});

test("never gives a submit time later than the time of receipt", () => {
  const count = receiveAtNoon({
    submittedAt: "2027-01-11T12:03:00Z",
    sentAt: "2027-01-11T12:04:00Z",
  });

  expect(count.submittedAt).toEqual(new Date("2027-01-11T12:00:00Z"));
});

test("never shifts a time to before 1970", () => {
  const count = receiveAtNoon({
    submittedAt: "2027-01-11T09:00:00Z",
    sentAt: "9999-01-01T00:00:00Z",
  });

  expect(count.submittedAt).toEqual(new Date("1970-01-01T00:00:00Z"));
});
