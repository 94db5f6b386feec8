import type { XmlElement } from "@rgrove/parse-xml";

import { findElements, getElement } from "../../src/cxml/xml-reader.ts";

export type OrderDecision = "approved" | "rejected";

export interface ReceivedOrder extends ReturnType<typeof parseOrderRequest> {
  reference: string;
  status: OrderDecision | "pending";
}

export function parseOrderRequest(root: XmlElement) {
  const header = getElement(root, "Request/OrderRequest/OrderRequestHeader");
  const total = getElement(header, "Total/Money");
  const findExtrinsic = (name: string) =>
    findElements(header, "Extrinsic").find((element) => element.attributes.name === name)?.text;
  return {
    payloadId: root.attributes.payloadID ?? "",
    accountName: getElement(header, "BillTo/Address/Name").text,
    buyerName: getElement(header, "Contact/Name").text,
    closetName: findExtrinsic("closetName") ?? "",
    purchaseOrderNumber: findExtrinsic("purchaseOrderNumber"),
    total: total.text,
    currency: total.attributes.currency ?? "",
    lines: findElements(root, "Request/OrderRequest/ItemOut").map((item) => ({
      itemNumber: getElement(item, "ItemID/SupplierPartID").text,
      description: getElement(item, "ItemDetail/Description").text,
      quantity: item.attributes.quantity ?? "",
      unitOfMeasure: getElement(item, "ItemDetail/UnitOfMeasure").text,
      unitPrice: getElement(item, "ItemDetail/UnitPrice/Money").text,
    })),
  };
}
