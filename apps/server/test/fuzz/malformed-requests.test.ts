import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  type Operation,
  type OperationInput,
  operations,
  sendOperation,
} from "../support/api-operations.ts";
import { createClient } from "../support/app.ts";
import { SHARED_SECRET } from "../support/cxml-documents.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { setUpExampleRequests } from "../support/example-requests.ts";
import {
  corruptText,
  malformedUrlComponent,
  replaceJsonPart,
  replaceXmlAttribute,
} from "./arbitraries.ts";

const { database } = await setUpTestDatabase();

const SEED = 20_270_111;
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 50);
const STACK_FRAME = /\.[jt]s:\d+:\d+/;

/** Sends variations of the operation's example input. */
async function expectNoServerError(
  operation: Operation,
  buildVariations: (example: OperationInput) => fc.Arbitrary<OperationInput>,
): Promise<void> {
  const { admin, storefront, getExampleInput } = await setUpExampleRequests(database);
  const client = await createClient(database, admin, {
    storefront,
    storefrontSharedSecret: SHARED_SECRET,
  });
  const example = getExampleInput(operation);

  const property = fc.asyncProperty(buildVariations(example), async (variation) => {
    const response = await sendOperation(client, operation, { ...example, ...variation });

    expect(response.status).toBeLessThan(500);
    expect(response.text).not.toMatch(STACK_FRAME);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

/** A repeated id would be answered as a duplicate before the rest of the body is used. */
function renewIdempotencyKey(body: object): fc.Arbitrary<object> {
  const key = ["orderId", "sessionId"].find((name) => name in body);
  return key ? fc.noShrink(fc.uuid()).map((id) => ({ ...body, [key]: id })) : fc.constant(body);
}

function serializeBody({ body }: OperationInput): string {
  return typeof body === "string" ? body : JSON.stringify(body);
}

const jsonOperations = operations.filter(({ mediaType }) => mediaType === "application/json");
const xmlOperations = operations.filter(({ mediaType }) => mediaType === "text/xml");

test.each(jsonOperations)(
  "$id answers an unexpected JSON value without a server error",
  async (operation) => {
    await expectNoServerError(operation, (example) =>
      renewIdempotencyKey(Object(example.body))
        .chain(replaceJsonPart)
        .map((body) => ({ body: JSON.stringify(body) })),
    );
  },
);

test.each([...jsonOperations, ...xmlOperations])(
  "$id answers a corrupted body without a server error",
  async (operation) => {
    await expectNoServerError(operation, (example) =>
      fc.record({ body: corruptText(serializeBody(example)) }),
    );
  },
);

test.each(xmlOperations)(
  "$id answers an unexpected XML attribute without a server error",
  async (operation) => {
    await expectNoServerError(operation, (example) =>
      fc.record({ body: replaceXmlAttribute(serializeBody(example)) }),
    );
  },
);

test.each(operations.filter(({ path }) => path.includes("{")))(
  "$id answers a malformed path without a server error",
  async (operation) => {
    await expectNoServerError(operation, () => fc.record({ pathParameter: malformedUrlComponent }));
  },
);

test.each(operations.filter(({ queryNames }) => queryNames.length > 0))(
  "$id answers a malformed query without a server error",
  async (operation) => {
    await expectNoServerError(operation, () =>
      fc
        .tuple(fc.constantFrom(...operation.queryNames), malformedUrlComponent)
        .map(([name, value]) => ({ query: `${name}=${value}` })),
    );
  },
);
