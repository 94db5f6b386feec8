import { expect, test } from "vitest";

import { serializeOrderRequest } from "../../src/cxml/order-request.ts";
import { findElements, getElement, parseDocument } from "../../src/cxml/xml-reader.ts";
import type { StorefrontOrder } from "../../src/orders/storefront.ts";

const HEADER = "Request/OrderRequest/OrderRequestHeader";
const ITEM_DETAIL = "Request/OrderRequest/ItemOut/ItemDetail";

const account = {
  name: "Lakeside Clinic",
  erpCustomerCode: "C-1001",
  street: "12 Shore Road",
  city: "Madison",
  state: "WI",
  postalCode: "53703",
  country: "US",
};
const line = {
  lineNumber: 1,
  catalogItemId: "000123",
  description: "Nitrile exam gloves",
  quantity: 40,
  unitOfMeasure: "BX",
  unitPrice: "8.75",
};

function buildDocument(overrides: Partial<StorefrontOrder> = {}) {
  const order = {
    id: "6f1c2a52-8f0e-4c7b-9a55-0d6d1f3b7e21",
    createdAt: new Date("2027-01-11T16:30:00.250Z"),
    currency: "USD",
    purchaseOrderNumber: null,
    account,
    closet: { name: "Exam supplies", locationText: "Floor 2" },
    buyer: { displayName: "Dana Reyes", email: "dana@lakeside.example" },
    lines: [line],
    ...overrides,
  };
  const credentials = { supplierIdentity: "acme-supply", sharedSecret: "secret" };
  return parseDocument(Buffer.from(serializeOrderRequest(order, credentials)));
}

test("is addressed from the account to the supplier, with the shared secret", () => {
  const document = buildDocument();

  expect(getElement(document, "Header/From/Credential/Identity").text).toBe("C-1001");
  expect(getElement(document, "Header/To/Credential/Identity").text).toBe("acme-supply");
  expect(getElement(document, "Header/Sender/Credential/SharedSecret").text).toBe("secret");
});

test("writes timestamps with a numeric offset", () => {
  const document = buildDocument({ createdAt: new Date("2027-03-01T08:05:09.250Z") });

  expect(document.attributes.timestamp).toBe("2027-03-01T08:05:09+00:00");
});

test("totals quantity times unit price in the order's currency", () => {
  const document = buildDocument({
    currency: "CAD",
    lines: [{ ...line, quantity: 3, unitPrice: "1.1" }],
  });

  expect(getElement(document, `${HEADER}/Total/Money`)).toMatchObject({
    text: "3.30",
    attributes: { currency: "CAD" },
  });
});

test("marks a line without a price", () => {
  const document = buildDocument({ lines: [{ ...line, unitPrice: null }] });

  expect(getElement(document, `${ITEM_DETAIL}/UnitPrice/Money`).text).toBe("0.00");
  expect(getElement(document, `${ITEM_DETAIL}/Extrinsic`).attributes.name).toBe("priceUnknown");
});

test("carries the purchase order number", () => {
  const document = buildDocument({ purchaseOrderNumber: "PO-7" });

  expect(findElements(document, `${HEADER}/Extrinsic`).at(-1)).toMatchObject({
    text: "PO-7",
    attributes: { name: "purchaseOrderNumber" },
  });
});

test("omits an incomplete postal address", () => {
  const document = buildDocument({ account: { ...account, city: null } });

  expect(findElements(document, `${HEADER}/ShipTo/Address/PostalAddress`)).toHaveLength(0);
});

test("keeps markup and entity references in a description as text", () => {
  const description = '2" tape </Description> R&D; &amp; &#65; ]]>';

  const document = buildDocument({ lines: [{ ...line, description }] });

  expect(getElement(document, `${ITEM_DETAIL}/Description`).text).toBe(description);
});

test("replaces a character that XML cannot represent with a space", () => {
  const document = buildDocument({ lines: [{ ...line, description: "Gauze\u000Bpad" }] });

  expect(getElement(document, `${ITEM_DETAIL}/Description`).text).toBe("Gauze pad");
});
