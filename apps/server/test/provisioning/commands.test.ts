import { readFile } from "node:fs/promises";

import { describe, expect, test } from "vitest";

import { registerProvisioningCommands } from "../../src/provisioning/commands.ts";
import { createAnonymousClient, createClient } from "../support/app.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { importExamples, writeTemporaryFile } from "../support/import-files.ts";
import { runCommand } from "../support/run-command.ts";

const { database } = await setUpTestDatabase();
const anonymousClient = createAnonymousClient(database);

function runCli(commandLine: string): Promise<string[]> {
  return runCommand(database, registerProvisioningCommands, commandLine);
}

test("import prints its summary with what it left out", async () => {
  await importExamples(database);
  const filePath = await writeTemporaryFile(
    "erp_customer_code,closet_name,item_number,par,max,Notes\nC-1001,Exam Room 2,000123,5,50,",
  );

  expect(await runCli(`import closet-items ${filePath} --dry-run`)).toEqual([
    "closet-items: 0 created, 0 updated, 1 unchanged.",
    "Ignored columns: Notes.",
    "Rows that keep a stored value that differs from the file: 1. Pass --overwrite to replace such values.",
    "Dry run: nothing was written.",
  ]);
});

test("labels writes a PDF and names its label stock", async () => {
  await importExamples(database);
  const outputPath = await writeTemporaryFile("");

  const lines = await runCli(`labels shelves C-1001 --output ${outputPath}`);

  expect(await readFile(outputPath, "latin1")).toMatch(/^%PDF-/);
  expect(lines).toEqual([`Wrote 6 labels to ${outputPath}. Print at actual size on Avery 5162.`]);
});

describe("users invite", () => {
  test("prints a code, alone on the last line, with which an imported user can sign in", async () => {
    await importExamples(database);
    const credentials = { email: "luis.ortega@example.com", password: "a-first-password" };

    const lines = await runCli("users invite Luis.Ortega@example.com");

    await anonymousClient
      .post("/auth/password")
      .send({ ...credentials, invitationCode: lines.at(-1) })
      .expect(204);
    await anonymousClient.post("/auth/login").send(credentials).expect(200);
  });

  test("refuses an unknown email", async () => {
    await expect(runCli("users invite nobody@example.com")).rejects.toThrow(
      'No user has the email "nobody@example.com".',
    );
  });

  test("refuses a disabled user", async () => {
    const { email } = await insertUserWithCredentials(database, { disabled: true });

    await expect(runCli(`users invite ${email}`)).rejects.toThrow("is disabled");
  });
});

describe("users disable", () => {
  test("takes effect on the user's next request", async () => {
    const user = await insertUserWithCredentials(database);
    const client = await createClient(database, user);

    await runCli(`users disable ${user.email}`);

    await client.get("/closets").expect(401);
  });

  test("revokes the user's refresh tokens for good", async () => {
    const { email } = await insertUserWithCredentials(database);
    const { body } = await anonymousClient.post("/auth/login").send(CREDENTIALS);

    await runCli(`users disable ${email}`);
    await runCli(`users enable ${email}`);

    await anonymousClient
      .post("/auth/refresh")
      .send({ refreshToken: body.refreshToken })
      .expect(401);
  });

  test("revokes the user's invitation for good", async () => {
    const { email } = await insertUserWithCredentials(database);
    const invitationCode = (await runCli(`users invite ${email}`)).at(-1);

    await runCli(`users disable ${email}`);
    await runCli(`users enable ${email}`);

    await anonymousClient
      .post("/auth/password")
      .send({ ...CREDENTIALS, invitationCode })
      .expect(400);
  });
});

test("users enable lets the user sign in with their old password", async () => {
  const { email } = await insertUserWithCredentials(database, { disabled: true });

  await runCli(`users enable ${email}`);

  await anonymousClient.post("/auth/login").send(CREDENTIALS).expect(200);
});
