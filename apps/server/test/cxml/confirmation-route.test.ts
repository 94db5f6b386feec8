import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createAnonymousClient } from "../support/app.ts";
import {
  buildConfirmation,
  type ConfirmationOptions,
  SHARED_SECRET,
} from "../support/cxml-documents.ts";
import { startHttpServer } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import {
  buildOrderRequest,
  confirmOrder,
  postCxml,
  setUpOrdering,
} from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

async function placeOrder() {
  const { client, closet } = await setUpOrdering(database);
  const request = buildOrderRequest(closet.id, { GLOVES: 10 });
  await client.post("/orders").send(request).expect(201);
  const getOrder = async () => (await client.get(`/orders/${request.orderId}`)).body;
  return { orderId: request.orderId, getOrder };
}

describe("authentication", () => {
  test.each(["", "incorrect", SHARED_SECRET.slice(0, -1), `${SHARED_SECRET}0`])(
    "refuses the shared secret %j",
    async (sharedSecret) => {
      const { orderId, getOrder } = await placeOrder();

      const status = await confirmOrder(database, orderId, { sharedSecret });

      expect(status.code).toBe(401);
      expect(await getOrder()).toMatchObject({ status: "sent" });
    },
  );

  test("refuses a shared secret of 3,000 nested elements", async () => {
    const sharedSecret = "<a>".repeat(3_000) + "</a>".repeat(3_000);

    expect(await confirmOrder(database, randomUUID(), { sharedSecret })).toMatchObject({
      code: 401,
    });
  });

  test("refuses an empty shared secret when the server has none", async () => {
    const { orderId } = await placeOrder();
    const client = createAnonymousClient(database, { storefrontSharedSecret: null });

    const response = await client
      .post("/cxml")
      .type("text/xml")
      .send(buildConfirmation(orderId, { sharedSecret: "" }));

    expect(response.text).toContain('code="401"');
  });
});

describe("validation", () => {
  test.each([
    ["an unknown order", randomUUID()],
    ["an id that is not a UUID", "PO-7"],
  ])("answers 404 for %s", async (_cause, orderId) => {
    expect(await confirmOrder(database, orderId)).toMatchObject({ code: 404 });
  });

  test.each<[string, ConfirmationOptions]>([
    ["ConfirmationHeader/@type", { type: "approve" }],
    ["ConfirmationHeader/@noticeDate", { noticeDate: "01/11/2027" }],
    ["ConfirmationStatus/@type", { type: "detail", lines: { 1: ["approve"] } }],
    ["ConfirmationStatus is required", { type: "detail", lines: { 1: [] } }],
    ["lineNumber must be from 1 to 1, received 2", { type: "except", lines: { 2: ["reject"] } }],
  ])("answers 400 with %j and changes nothing", async (detail, options) => {
    const { orderId, getOrder } = await placeOrder();

    const status = await confirmOrder(database, orderId, options);

    expect(status).toEqual({ code: 400, detail: expect.stringContaining(detail) });
    expect(await getOrder()).toMatchObject({ status: "sent" });
  });

  test("refuses a truncated document", async () => {
    const { orderId } = await placeOrder();

    const status = await postCxml(database, buildConfirmation(orderId).replace("</cXML>", ""));

    expect(status.code).toBe(400);
  });

  test("refuses 100,000 nested elements", async () => {
    expect(await postCxml(database, "<cXML>".repeat(100_000))).toMatchObject({ code: 400 });
  });
});

describe("text", () => {
  test("decodes character references, predefined entities and CDATA once", async () => {
    const { orderId, getOrder } = await placeOrder();

    await confirmOrder(database, orderId, {
      comment: "Jos&#233; &#x1F9E4; &amp;lt; <![CDATA[<b>]]>",
    });

    expect(await getOrder()).toMatchObject({ statusReason: "José 🧤 &lt; <b>" });
  });

  test.each([
    { encoding: "ISO-8859-1", byteOrderMark: "", bufferEncoding: "latin1" },
    { encoding: "UTF-8", byteOrderMark: "\uFEFF", bufferEncoding: "utf8" },
    { encoding: "UTF-16", byteOrderMark: "\uFEFF", bufferEncoding: "utf16le" },
  ] as const)(
    "reads a document that declares $encoding",
    async ({ encoding, byteOrderMark, bufferEncoding }) => {
      const { orderId, getOrder } = await placeOrder();
      const document = byteOrderMark + buildConfirmation(orderId, { encoding, comment: "José" });

      await postCxml(database, Buffer.from(document, bufferEncoding));

      expect(await getOrder()).toMatchObject({ statusReason: "José" });
    },
  );

  test("prefers the charset of the Content-Type to the declared encoding", async () => {
    const { orderId, getOrder } = await placeOrder();
    const document = buildConfirmation(orderId, { encoding: "UTF-8", comment: "José" });

    await postCxml(database, Buffer.from(document, "latin1"), "text/xml; charset=ISO-8859-1");

    expect(await getOrder()).toMatchObject({ statusReason: "José" });
  });
});

describe("a DOCTYPE", () => {
  async function startDtdServer() {
    const requestedPaths: unknown[] = [];
    const { url } = await startHttpServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    });
    return { url, requestedPaths };
  }

  test("with an external DTD is accepted, and the DTD is not loaded", async () => {
    const { orderId } = await placeOrder();
    const { url, requestedPaths } = await startDtdServer();

    const status = await confirmOrder(database, orderId, {
      doctype: `SYSTEM "${url}/Fulfill.dtd"`,
    });

    expect(status.code).toBe(200);
    expect(requestedPaths).toEqual([]);
  });

  test("with an external entity is refused, and the entity is not loaded", async () => {
    const { orderId } = await placeOrder();
    const { url, requestedPaths } = await startDtdServer();

    const status = await confirmOrder(database, orderId, {
      doctype: `[<!ENTITY note SYSTEM "${url}/note">]`,
      comment: "&note;",
    });

    expect(status.code).toBe(400);
    expect(requestedPaths).toEqual([]);
  });

  test("with an internal entity is refused instead of expanded", async () => {
    const { orderId } = await placeOrder();

    const status = await confirmOrder(database, orderId, {
      doctype: '[<!ENTITY note "expanded">]',
      comment: "&note;",
    });

    expect(status.code).toBe(400);
  });
});
