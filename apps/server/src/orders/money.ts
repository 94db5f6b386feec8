import Big from "big.js";

interface PricedLine {
  quantity: number;
  unitPrice: string | null;
}

const MIN_DECIMAL_PLACES = 2;

/** Pads to two decimal places and never rounds: a unit price can be a fraction of a cent. */
export function formatAmount(amount: Big.BigSource): string {
  const exactAmount = new Big(amount);
  const paddedAmount = exactAmount.toFixed(MIN_DECIMAL_PLACES);
  return exactAmount.eq(paddedAmount) ? paddedAmount : exactAmount.toFixed();
}

export function sumPricedLines(lines: PricedLine[]): string {
  const lineAmounts = lines.map((line) => new Big(line.unitPrice ?? 0).times(line.quantity));
  return formatAmount(lineAmounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** Returns null unless every line has a price. */
export function calculateTotal(lines: PricedLine[]): string | null {
  return lines.every((line) => line.unitPrice !== null) ? sumPricedLines(lines) : null;
}
