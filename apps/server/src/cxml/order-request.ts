import { formatAmount, sumPricedLines } from "../orders/money.ts";
import type { StorefrontOrder, StorefrontOrderLine } from "../orders/storefront.ts";
import {
  buildHeader,
  buildText,
  type CxmlCredentials,
  formatTimestamp,
  serializeDocument,
} from "./envelope.ts";

export const ORDER_PAYLOAD_ID_SUFFIX = "@orders.parline";

function buildMoney(amount: string, currency: string) {
  return { Money: { "@currency": currency, "#text": formatAmount(amount) } };
}

function buildExtrinsics(values: Record<string, string | null>) {
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ "@name": name, "#text": value }));
}

function buildPostalAddress({ account, closet }: StorefrontOrder) {
  // The DTD requires all three. Without them, addressID alone identifies the destination.
  if (!account.street || !account.city || !account.country) return undefined;
  return {
    DeliverTo: [closet.name, closet.locationText],
    Street: account.street,
    City: account.city,
    State: account.state ?? undefined,
    PostalCode: account.postalCode ?? undefined,
    Country: { "@isoCountryCode": account.country, "#text": account.country },
  };
}

function buildOrderRequestHeader(order: StorefrontOrder) {
  const address = {
    "@addressID": order.account.erpCustomerCode,
    Name: buildText(order.account.name),
  };
  return {
    "@orderID": order.id,
    "@orderDate": formatTimestamp(order.createdAt),
    "@type": "new",
    Total: buildMoney(sumPricedLines(order.lines), order.currency),
    ShipTo: { Address: { ...address, PostalAddress: buildPostalAddress(order) } },
    BillTo: { Address: address },
    Contact: {
      "@role": "buyer",
      Name: buildText(order.buyer.displayName),
      Email: order.buyer.email,
    },
    Extrinsic: buildExtrinsics({
      closetName: order.closet.name,
      purchaseOrderNumber: order.purchaseOrderNumber,
    }),
  };
}

function buildItemOut(line: StorefrontOrderLine, currency: string) {
  return {
    "@lineNumber": line.lineNumber,
    "@quantity": line.quantity,
    ItemID: { SupplierPartID: line.catalogItemId },
    ItemDetail: {
      // The DTD requires a price and a classification, whether or not the catalog has them.
      UnitPrice: buildMoney(line.unitPrice ?? "0", currency),
      Description: buildText(line.description),
      UnitOfMeasure: line.unitOfMeasure,
      Classification: { "@domain": "UNSPSC" },
      Extrinsic: buildExtrinsics({ priceUnknown: line.unitPrice === null ? "true" : null }),
    },
  };
}

/** The payloadID and timestamp derive from the order, so a resent order repeats them. */
export function serializeOrderRequest(
  order: StorefrontOrder,
  credentials: CxmlCredentials,
): string {
  return serializeDocument(
    { payloadId: order.id + ORDER_PAYLOAD_ID_SUFFIX, createdAt: order.createdAt },
    {
      Header: buildHeader(order.account.erpCustomerCode, credentials),
      Request: {
        OrderRequest: {
          OrderRequestHeader: buildOrderRequestHeader(order),
          ItemOut: order.lines.map((line) => buildItemOut(line, order.currency)),
        },
      },
    },
  );
}
