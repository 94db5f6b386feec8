import { type AppOptions, type Phone, startApp } from "./render-app";
import { pressButton } from "./screen-actions";
import { CLOSET_URL } from "./screen-data";
import { getButton } from "./screen-queries";

/** Starts the app, and a count of the default closet. */
export async function startCount(options: AppOptions = {}): Promise<Phone> {
  const phone = await startApp({ url: CLOSET_URL, ...options });
  await pressButton("Start count");
  return phone;
}

function createQuantityPattern(description: string): RegExp {
  return new RegExp(`^Quantity of ${description}:`);
}

export function getQuantityField(description: string) {
  return getButton(createQuantityPattern(description));
}

export async function openKeypad(description: string): Promise<void> {
  await pressButton(createQuantityPattern(description));
}

export async function typeDigits(digits: string): Promise<void> {
  for (const digit of digits) await pressButton(digit);
}

/** Counts each item, by its description, in the order of `quantities`. The keypad stays open. */
export async function countItems(quantities: Record<string, number>): Promise<void> {
  for (const [description, quantity] of Object.entries(quantities)) {
    await openKeypad(description);
    await typeDigits(String(quantity));
  }
}

export async function reviewCount(quantities: Record<string, number>): Promise<void> {
  await countItems(quantities);
  await pressButton("Review");
}

export async function submitCount(quantities: Record<string, number>): Promise<void> {
  await reviewCount(quantities);
  await pressButton("Submit count");
}
