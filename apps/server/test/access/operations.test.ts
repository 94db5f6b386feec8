import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { routes } from "../../src/app.ts";
import { users } from "../../src/db/schema/auth.ts";
import { type Operation, operations, sendOperation } from "../support/api-operations.ts";
import { createAnonymousClient, createClient } from "../support/app.ts";
import { insertUser } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { setUpExampleRequests } from "../support/example-requests.ts";

const { database } = await setUpTestDatabase();

function filterOperations(...accessLevels: Operation["access"][]): Operation[] {
  return operations.filter((operation) => accessLevels.includes(operation.access));
}

function getIds(selectedOperations: Operation[]): Set<string> {
  return new Set(selectedOperations.map((operation) => operation.id));
}

describe("openapi.json", () => {
  test("lists every route", () => {
    expect(getIds(operations)).toEqual(new Set(routes.map((route) => route.operationId)));
  });

  test("opens only these operations to the public", () => {
    expect(getIds(filterOperations("public"))).toEqual(
      new Set([
        "signIn",
        "refreshAuthSession",
        "signOut",
        "setPassword",
        "receiveConfirmation",
        "getHealth",
      ]),
    );
  });

  test("lets a counter write only counts and sequences", () => {
    const writeOperations = filterOperations("user").filter(({ method }) => method !== "get");

    expect(getIds(writeOperations)).toEqual(new Set(["submitCount", "saveSequence"]));
  });
});

describe.each(filterOperations("user", "admin"))("$id", (operation) => {
  test("refuses a request without a token", async () => {
    const { getExampleInput } = await setUpExampleRequests(database);

    const response = await sendOperation(
      createAnonymousClient(database),
      operation,
      getExampleInput(operation),
    );

    expect(response.status).toBe(401);
  });

  test("refuses a disabled user's token", async () => {
    const { client, getExampleInput } = await setUpExampleRequests(database);
    await database.update(users).set({ disabled: true });

    const response = await sendOperation(client, operation, getExampleInput(operation));

    expect(response.status).toBe(401);
  });
});

describe("within the account", () => {
  async function sendAsRole(role: "counter" | "admin", operation: Operation) {
    const { admin, storefront, getExampleInput } = await setUpExampleRequests(database);
    const user = await insertUser(database, { accountId: admin.accountId, role });
    return sendOperation(
      await createClient(database, user, { storefront }),
      operation,
      getExampleInput(operation),
    );
  }

  test.each(filterOperations("user"))("a counter may call $id", async (operation) => {
    const response = await sendAsRole("counter", operation);

    expect(response.status).toBeLessThan(300);
  });

  test.each(filterOperations("admin"))("an admin may call $id", async (operation) => {
    const response = await sendAsRole("admin", operation);

    expect(response.status).toBeLessThan(300);
  });

  test.each(filterOperations("admin"))(
    "acceptance check 9: a counter gets 403 from $id",
    async (operation) => {
      const response = await sendAsRole("counter", operation);

      expect(response.status).toBe(403);
    },
  );
});

describe("another account's admin", () => {
  async function setUpOtherAdmin() {
    const examples = await setUpExampleRequests(database);
    const client = await createClient(database, await insertUser(database), {
      storefront: examples.storefront,
    });
    return { ...examples, client };
  }

  async function dumpTables() {
    return (await database.execute(sql`select schema_to_xml('public', true, false, '')`)).rows;
  }

  test.each(filterOperations("user", "admin"))("sees no record through $id", async (operation) => {
    const { client, recordIds, getExampleInput } = await setUpOtherAdmin();

    const response = await sendOperation(client, operation, getExampleInput(operation));

    expect(recordIds.filter((id) => response.text.includes(id))).toEqual([]);
  });

  test.each(
    filterOperations("user", "admin").filter(
      ({ method, path }) => method !== "get" || path.includes("{id}"),
    ),
  )("gets 404 from $id and changes nothing", async (operation) => {
    const { client, getExampleInput } = await setUpOtherAdmin();
    const tablesBefore = await dumpTables();

    const response = await sendOperation(client, operation, getExampleInput(operation));

    expect(response.status).toBe(404);
    expect(await dumpTables()).toEqual(tablesBefore);
  });

  test("gets 404 for the orders of the account's closet", async () => {
    const { client, closet } = await setUpOtherAdmin();

    const response = await client.get("/orders").query({ closetId: closet.id });

    expect(response.status).toBe(404);
  });
});
