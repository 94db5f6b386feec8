import type {
  Account,
  CatalogItem,
  Closet,
  ClosetItem,
  Order,
  OrderedItem,
  User,
} from "@/api/generated/model";
import type { CountLine, CountSession } from "@/domain/count-session";

type OrderLine = Order["lines"][number];

const ACCOUNT_ID = "account-1";
const CLOSET_ID = "closet-1";
const CLOSET_NAME = "3 West Med Room";
const USER_ID = "user-1";
const TIMESTAMP = "2027-01-12T15:00:00.000Z";

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: ACCOUNT_ID,
    name: "Lakeside Clinic",
    erpCustomerCode: "C-1001",
    timeZone: "America/Chicago",
    currency: "USD",
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    accountId: ACCOUNT_ID,
    email: "counter@lakeside.example",
    role: "counter",
    displayName: "Maya Ortiz",
    ...overrides,
  };
}

export function buildCatalogItem(overrides: Partial<CatalogItem> = {}): CatalogItem {
  return {
    id: "GLV-2041",
    description: "Nitrile exam gloves, M",
    unitOfMeasure: "BX",
    packSize: 6,
    barcode: null,
    packBarcode: null,
    unitPrice: "8.50",
    active: true,
    ...overrides,
  };
}

export function buildCloset(overrides: Partial<Closet> = {}): Closet {
  return {
    id: CLOSET_ID,
    accountId: ACCOUNT_ID,
    name: CLOSET_NAME,
    locationText: "Building A · Floor 3 · Room 348",
    qrCode: "PL-3WMR-0348",
    countFrequencyDays: 14,
    nextDueDate: "2027-01-12",
    lastCountedAt: null,
    itemCount: 1,
    itemsVersion: 1,
    lastCount: null,
    lastOrderedAt: null,
    ...overrides,
  };
}

/** `id` and `catalogItemId` follow `catalogItem`; `catalogItemId` and `packSize` shape the default one. */
export function buildClosetItem({
  catalogItemId = "GLV-2041",
  packSize = 6,
  catalogItem = buildCatalogItem({ id: catalogItemId, packSize }),
  ...overrides
}: Partial<ClosetItem> & { packSize?: number } = {}): ClosetItem {
  return {
    id: `closet-item-${catalogItem.id}`,
    closetId: CLOSET_ID,
    catalogItemId: catalogItem.id,
    par: 10,
    max: 30,
    sortOrder: 0,
    active: true,
    lastQuantity: null,
    lastCountedAt: null,
    catalogItem,
    ...overrides,
  };
}

export function buildCountLine(overrides: Partial<CountLine> = {}): CountLine {
  return {
    catalogItem: buildCatalogItem(),
    quantity: 4,
    addedByScan: false,
    countedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCountSession(overrides: Partial<CountSession> = {}): CountSession {
  return {
    id: "session-1",
    closetId: CLOSET_ID,
    closetName: CLOSET_NAME,
    status: "draft",
    qrValidated: false,
    startedAt: TIMESTAMP,
    submittedAt: null,
    errorMessage: null,
    result: null,
    lines: [],
    ...overrides,
  };
}

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  const { id, description, unitOfMeasure, packSize, unitPrice } = buildCatalogItem();
  return {
    catalogItemId: id,
    description,
    quantity: 30,
    unitOfMeasure,
    packSize,
    unitPrice,
    rejected: false,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: "order-1",
    closetId: CLOSET_ID,
    closetName: CLOSET_NAME,
    sessionId: null,
    createdBy: USER_ID,
    createdByName: "Dana Whitfield",
    status: "sent",
    statusReason: null,
    storefrontOrderRef: null,
    purchaseOrderNumber: null,
    acknowledgedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    currency: "USD",
    total: "255.00",
    lines: [buildOrderLine()],
    ...overrides,
  };
}

export function buildOrderedItem(overrides: Partial<OrderedItem> = {}): OrderedItem {
  return {
    catalogItemId: "GLV-2041",
    orderId: "order-1",
    quantity: 30,
    orderedAt: TIMESTAMP,
    status: "sent",
    isOpen: true,
    ...overrides,
  };
}
