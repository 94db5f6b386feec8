import { expect, type Locator } from "@playwright/test";

import { PASSWORD } from "./demo-data";
import type { Phone } from "./phone";

export async function submitSignIn(phone: Phone, email: string, password = PASSWORD) {
  await phone.fillField("Email", email);
  await phone.fillField("Password", password);
  await phone.tapButton("Sign in");
}

export async function signIn(phone: Phone, email: string) {
  await submitSignIn(phone, email);
  await expect(phone.getButton("Scan")).toBeVisible();
}

export async function submitInvitation(phone: Phone, email: string, invitationCode: string) {
  await phone.tapButton("I have an invitation code");
  await phone.fillField("Invitation code", invitationCode);
  await phone.fillField("Email", email);
  await phone.fillField("New password", PASSWORD);
  await phone.tapButton("Set password and sign in");
}

/** Waits until Settings reports the offline data, and returns to the closet list. */
export async function waitForOfflineData(phone: Phone) {
  await phone.openTab("Settings");
  await expect(phone.page.getByLabel("Closets and their items · Ready")).toBeVisible();
  await expect(phone.page.getByLabel("Supplier catalog · Ready")).toBeVisible();
  await phone.openTab("Closets");
}

export async function scanCloset(phone: Phone, qrCode: string) {
  await phone.tapButton("Scan");
  await phone.scanCode(qrCode, "qr-code");
}

export async function startCount(phone: Phone, qrCode: string) {
  await scanCloset(phone, qrCode);
  await phone.tapButton("Start count");
}

export function getQuantityField(phone: Phone, description: string): Locator {
  return phone.getRow(`Quantity of ${description}:`);
}

export async function typeQuantity(phone: Phone, quantity: number) {
  for (const digit of String(quantity)) await phone.tapButton(digit);
}

/** Counts the first items of the sequence, and leaves the keypad on the next one. */
export async function countInSequence(phone: Phone, quantities: number[]) {
  await phone.getRow("Quantity of").tap();
  for (const quantity of quantities) {
    await typeQuantity(phone, quantity);
    await phone.tapButton("Next");
  }
}

export async function submitCount(phone: Phone) {
  await phone.tapButton("Review");
  await phone.tapButton("Submit count");
}

/** Goes from the closet list to the result of a submitted count. */
export async function countCloset(phone: Phone, qrCode: string, quantities: number[]) {
  await startCount(phone, qrCode);
  await countInSequence(phone, quantities);
  await submitCount(phone);
}
