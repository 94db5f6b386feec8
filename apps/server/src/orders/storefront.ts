export interface StorefrontAccount {
  name: string;
  erpCustomerCode: string;
  street: string | null;
  city: string | null;
  state: string | null;
  postalCode: string | null;
  country: string | null;
}

export interface StorefrontOrderLine {
  lineNumber: number;
  catalogItemId: string;
  description: string;
  /** In `unitOfMeasure`, never in packs. */
  quantity: number;
  unitOfMeasure: string;
  unitPrice: string | null;
}

export interface StorefrontOrder {
  id: string;
  createdAt: Date;
  currency: string;
  purchaseOrderNumber: string | null;
  account: StorefrontAccount;
  closet: { name: string; locationText: string };
  buyer: { displayName: string; email: string };
  lines: StorefrontOrderLine[];
}

/** `failed`: the storefront certainly did not take the order. `unknown`: it may have. */
export type StorefrontReply =
  | { outcome: "received" | "pending_approval" }
  | { outcome: "failed" | "unknown"; reason: string };

export interface Storefront {
  /** Makes one attempt, and reports a network error or timeout as a reply instead of rejecting. */
  sendOrder(order: StorefrontOrder): Promise<StorefrontReply>;
}
