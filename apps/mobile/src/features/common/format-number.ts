const INTEGER_FORMAT = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 item" or "1,200 items". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatProgress(countedCount: number, lineCount: number): string {
  return `${formatNumber(countedCount)} of ${formatNumber(lineCount)} counted`;
}

/** "4 packs of 10" for a `quantity` of 40 units. */
export function formatPacks(quantity: number, packSize: number): string {
  if (packSize === 1) return "Sold singly";
  return `${formatCount(quantity / packSize, "pack")} of ${formatNumber(packSize)}`;
}

/** `amount` is a decimal string. Totals are rounded to the currency's minor unit for display. */
export function formatMoney(amount: string, currency: string): string {
  return Number(amount).toLocaleString("en-US", { style: "currency", currency });
}

/** Keeps fractions of a cent, which the unit price of a bulk item often has. */
export function formatUnitPrice(amount: string, currency: string): string {
  return Number(amount).toLocaleString("en-US", {
    style: "currency",
    currency,
    maximumFractionDigits: 4,
  });
}
