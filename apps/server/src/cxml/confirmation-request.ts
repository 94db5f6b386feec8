import type { XmlElement } from "@rgrove/parse-xml";
import { z } from "zod";

import type { Confirmation, LineDecision } from "../orders/confirmation.ts";
import { ORDER_PAYLOAD_ID_SUFFIX } from "./order-request.ts";
import {
  findElements,
  getElement,
  getOwnText,
  InvalidDocumentError,
  parseAttributes,
} from "./xml-reader.ts";

const headerAttributesSchema = z.object({
  type: z.enum([
    "accept",
    "backordered",
    "except",
    "replace",
    "reject",
    "detail",
    "allDetail",
    "requestToPay",
  ]),
  noticeDate: z.iso.datetime({ offset: true }),
  operation: z.enum(["new", "update"]).default("new"),
  version: z.coerce.number().int().default(1),
  confirmID: z.string().optional(),
});

const itemAttributesSchema = z.object({ lineNumber: z.coerce.number().int() });

const statusAttributesSchema = z.object({
  type: z.enum([
    "accept",
    "backordered",
    "detail",
    "allDetail",
    "requestToPay",
    "reject",
    "unknown",
  ]),
});

type HeaderType = z.infer<typeof headerAttributesSchema>["type"];

const DEFAULT_DECISIONS: Record<HeaderType, LineDecision | null> = {
  accept: "accepted",
  backordered: "accepted",
  except: "accepted",
  replace: "accepted",
  reject: "rejected",
  detail: null,
  allDetail: null,
  requestToPay: null,
};

/** A line's quantity can be split across several statuses. */
function parseLineDecision(item: XmlElement): LineDecision {
  const types = findElements(item, "ConfirmationStatus").map(
    (status) => parseAttributes(status, statusAttributesSchema).type,
  );
  if (types.length === 0)
    throw new InvalidDocumentError("ConfirmationItem/ConfirmationStatus is required");
  if (types.includes("unknown")) return "pending";
  return types.every((type) => type === "reject") ? "rejected" : "accepted";
}

function parseComments(parent: XmlElement, path: string): string[] {
  return findElements(parent, path)
    .map(getOwnText)
    .filter((comment) => comment !== "");
}

/** A storefront that does not keep payload IDs sends an empty one, with orderID. */
function parseOrderId(request: XmlElement): string {
  const orderReference = getElement(request, "OrderReference");
  const { payloadID } = getElement(orderReference, "DocumentReference").attributes;
  if (payloadID?.endsWith(ORDER_PAYLOAD_ID_SUFFIX)) {
    return payloadID.slice(0, -ORDER_PAYLOAD_ID_SUFFIX.length);
  }
  return orderReference.attributes.orderID ?? "";
}

export function parseConfirmationRequest(root: XmlElement): {
  orderId: string;
  confirmation: Confirmation;
} {
  const request = getElement(root, "Request/ConfirmationRequest");
  const header = parseAttributes(getElement(request, "ConfirmationHeader"), headerAttributesSchema);
  const lines: Confirmation["lines"] = {};
  for (const item of findElements(request, "ConfirmationItem")) {
    const { lineNumber } = parseAttributes(item, itemAttributesSchema);
    lines[lineNumber] = {
      decision: parseLineDecision(item),
      comments: parseComments(item, "ConfirmationStatus/Comments"),
    };
  }
  return {
    orderId: parseOrderId(request),
    confirmation: {
      issuedAt: header.noticeDate,
      version: header.version,
      isUpdate: header.operation === "update",
      storefrontOrderRef: header.confirmID || null,
      comments: parseComments(request, "ConfirmationHeader/Comments"),
      defaultDecision: DEFAULT_DECISIONS[header.type],
      lines,
    },
  };
}
