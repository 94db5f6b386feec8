import type { OrderOutcome } from "./orders.ts";

export interface ItemLevels {
  par: number;
  max: number;
  /** Mean units used between two counts. */
  usagePerCycle: number;
}

export interface DemoCloset {
  name: string;
  locationText: string;
  qrCode: string;
  countFrequencyDays: number;
  /** `null` for a closet that was never counted. */
  daysSinceLastCount: number | null;
  itemCount: number;
  /** The first items of the sequence, by item number. */
  fixedItems?: Record<string, ItemLevels>;
  /** The other items are drawn from the item numbers with these prefixes. */
  itemPrefixes: string[];
  /** The number of items that the latest count skipped. */
  skippedItemCount?: number;
  /** The orders placed after the latest count. Every earlier count has one approved order. */
  latestOrders?: OrderOutcome[];
}

export const LAKESIDE_CLOSETS: DemoCloset[] = [
  {
    name: "3 West Med Room",
    locationText: "Building A · Floor 3 · Room 348",
    qrCode: "PL-3WMR-0348",
    countFrequencyDays: 14,
    daysSinceLastCount: 14,
    itemCount: 40,
    fixedItems: {
      "GLV-2041": { par: 10, max: 30, usagePerCycle: 19 },
      "GLV-2042": { par: 10, max: 30, usagePerCycle: 8 },
      "WND-1180": { par: 12, max: 24, usagePerCycle: 8 },
      "SKN-0310": { par: 6, max: 20, usagePerCycle: 5 },
      "IVT-0915": { par: 20, max: 50, usagePerCycle: 3 },
      "IVT-5503": { par: 60, max: 180, usagePerCycle: 53 },
      "WND-0442": { par: 12, max: 36, usagePerCycle: 10 },
      "LAB-1104": { par: 25, max: 50, usagePerCycle: 16 },
      "IVT-3350": { par: 20, max: 40, usagePerCycle: 13 },
      "WND-2690": { par: 5, max: 10, usagePerCycle: 3 },
      "WND-1422": { par: 30, max: 60, usagePerCycle: 6 },
    },
    itemPrefixes: ["IVT", "SYR", "SKN", "PAT"],
    latestOrders: ["approved"],
  },
  {
    name: "ICU Clean Supply",
    locationText: "Building A · Floor 3 · Room 312",
    qrCode: "PL-CCSP-0312",
    countFrequencyDays: 14,
    daysSinceLastCount: 18,
    itemCount: 64,
    itemPrefixes: ["GLV", "IVT", "RSP", "SKN", "SYR", "URO"],
    latestOrders: ["approved"],
  },
  {
    name: "Janitorial B1",
    locationText: "Building A · Basement",
    qrCode: "PL-JANB-0001",
    countFrequencyDays: 7,
    daysSinceLastCount: 7,
    itemCount: 22,
    itemPrefixes: ["JAN"],
    latestOrders: ["rejected"],
  },
  {
    name: "Lab Draw Station",
    locationText: "Building B · Floor 1",
    qrCode: "PL-DRAW-0110",
    countFrequencyDays: 14,
    daysSinceLastCount: 11,
    itemCount: 28,
    itemPrefixes: ["LAB", "GLV-20"],
    latestOrders: ["failed", "approved"],
  },
  {
    name: "Pediatrics Supply",
    locationText: "Building C · Floor 2",
    qrCode: "PL-PEDS-0220",
    countFrequencyDays: 14,
    daysSinceLastCount: 1,
    itemCount: 51,
    itemPrefixes: ["PED", "PAT", "SYR", "PPE"],
    latestOrders: [],
  },
  {
    name: "OR Core",
    locationText: "Building A · Floor 2 · Sterile corridor",
    qrCode: "PL-SURG-0201",
    countFrequencyDays: 7,
    daysSinceLastCount: 1,
    itemCount: 120,
    itemPrefixes: ["SUR", "GLV", "PPE", "IVT", "RSP", "SKN", "WND"],
    skippedItemCount: 2,
    latestOrders: ["pendingApproval"],
  },
  {
    name: "Radiology Supply",
    locationText: "Building B · Lower level",
    qrCode: "PL-XRAY-0015",
    countFrequencyDays: 30,
    daysSinceLastCount: 5,
    itemCount: 24,
    itemPrefixes: ["IMG", "IVT"],
    latestOrders: ["partlyRejected"],
  },
  {
    name: "Urgent Care Treatment and Procedure Room Storage",
    locationText: "Building D · Floor 1 · Behind the east nurses' station",
    qrCode: "PL-URGC-0104",
    countFrequencyDays: 14,
    daysSinceLastCount: 2,
    itemCount: 45,
    itemPrefixes: ["WND", "SUR", "PAT", "RSP", "GLV"],
    latestOrders: ["sent"],
  },
  {
    name: "Wound Care Clinic",
    locationText: "Building C · Floor 1 · Room 126",
    qrCode: "PL-WNDC-0126",
    countFrequencyDays: 21,
    daysSinceLastCount: 3,
    itemCount: 32,
    itemPrefixes: ["WND", "SKN"],
    latestOrders: ["unacknowledged"],
  },
  {
    name: "Infusion Suite",
    locationText: "Building C · Floor 3",
    qrCode: "PL-NFSN-0305",
    countFrequencyDays: 7,
    daysSinceLastCount: null,
    itemCount: 5,
    itemPrefixes: ["IVT"],
  },
  {
    name: "4 East Overflow",
    locationText: "Building A · Floor 4 · Room 431",
    qrCode: "PL-4EST-0431",
    countFrequencyDays: 30,
    daysSinceLastCount: null,
    itemCount: 0,
    itemPrefixes: [],
  },
];

export const HARBOR_CLOSETS: DemoCloset[] = [
  {
    name: "Sterilization Room",
    locationText: "Suite 200 · Back hall",
    qrCode: "PL-HRBR-0001",
    countFrequencyDays: 14,
    daysSinceLastCount: 12,
    itemCount: 14,
    itemPrefixes: ["SUR-53", "JAN-10", "PPE", "GLV-20"],
    latestOrders: ["approved"],
  },
  {
    name: "Hygiene Supply",
    locationText: "Suite 200 · Operatory 3",
    qrCode: "PL-HRBR-0002",
    countFrequencyDays: 30,
    daysSinceLastCount: 9,
    itemCount: 12,
    itemPrefixes: ["DEN", "GLV-20"],
    latestOrders: ["approved"],
  },
];
