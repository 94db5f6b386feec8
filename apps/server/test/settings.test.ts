import { expect, test } from "vitest";

import { readSettings, serverSettingsSchema } from "../src/settings.ts";

const REQUIRED_VARIABLES = { DATABASE_URL: "postgres://db/parline", JWT_SECRET: "x".repeat(32) };

function readServerSettings(variables: Record<string, string>) {
  return readSettings(serverSettingsSchema, { ...REQUIRED_VARIABLES, ...variables });
}

test("names every missing required variable", () => {
  expect(() => readSettings(serverSettingsSchema, {})).toThrow(
    "DATABASE_URL: is required; JWT_SECRET: is required",
  );
});

test("listens on loopback and trusts no proxy by default", () => {
  expect(readServerSettings({})).toMatchObject({ HOST: "127.0.0.1", TRUST_PROXY: 0 });
});

test("treats an empty variable as unset", () => {
  expect(readServerSettings({ PORT: "" }).PORT).toBe(4000);
});

test.for([
  { value: "2", expected: 2 },
  { value: "loopback,10.0.0.0/8", expected: "loopback,10.0.0.0/8" },
])("reads TRUST_PROXY=$value as $expected", ({ value, expected }) => {
  expect(readServerSettings({ TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});

test.for([
  { name: "JWT_SECRET", value: "short", expected: "JWT_SECRET: must have at least 32 characters" },
  { name: "TRUST_PROXY", value: "true", expected: "TRUST_PROXY: must be the number of proxies" },
  { name: "ERP_URL", value: "https://erp.example", expected: "ERP_SHARED_SECRET: is required" },
])("refuses $name=$value", ({ name, value, expected }) => {
  expect(() => readServerSettings({ [name]: value })).toThrow(expected);
});
