import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { BarcodeFormat } from "@/domain/barcode/barcode-format";
import type { ParLevels } from "@/domain/par-levels";
import type { NetworkType } from "@/services/network";

import { PASSWORD } from "../fakes/server/auth-routes";
import { actAndFlush } from "./act-and-flush";
import type { Phone } from "./render-app";
import { getButton, getTopLayer, type Name } from "./screen-queries";

const DEBOUNCE_DURATION_MS = 100;

export async function waitForDebounce(): Promise<void> {
  await actAndFlush(() => jest.advanceTimersByTimeAsync(DEBOUNCE_DURATION_MS));
}

export async function pressControl(role: "button" | "radio" | "switch" | "tab", name: Name) {
  await userEvent.press(getTopLayer().getByRole(role, { name }));
  await actAndFlush();
}

export async function pressButton(name: Name): Promise<void> {
  await pressControl("button", name);
}

export async function openTab(title: string): Promise<void> {
  // iOS has no tab role.
  await pressControl(Platform.OS === "ios" ? "button" : "tab", new RegExp(title));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(getTopLayer().getByLabelText(label), text);
  await waitForDebounce();
}

export async function fillParLevels({ par, max }: ParLevels): Promise<void> {
  await fillField("Par", String(par));
  await fillField("Max", String(max));
}

export async function signIn(email: string, password = PASSWORD): Promise<void> {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

export async function scanCode(phone: Phone, text: string, format: BarcodeFormat): Promise<void> {
  await actAndFlush(() => phone.scanner.emitScan({ text, format }));
}

export async function setNetworkType(phone: Phone, networkType: NetworkType): Promise<void> {
  await actAndFlush(() => phone.network.setType(networkType));
}

/** Reports a finished drag to the list. The gesture itself is native code. */
export async function dragItem(description: string, targetIndex: number): Promise<void> {
  const handle = getButton(`Move ${description}`);
  const index = screen.getAllByRole("button", { name: /^Move / }).indexOf(handle);
  await fireEvent(handle, "reorder", { from: index, to: targetIndex });
  await actAndFlush();
}

export async function moveItemWithScreenReader(
  description: string,
  actionName: "moveUp" | "moveDown",
): Promise<void> {
  await userEvent.accessibilityAction(getButton(`Move ${description}`), actionName);
  await actAndFlush();
}

export async function pullToRefresh(): Promise<void> {
  const list = screen.container.queryAll((element) => element.props.refreshControl).at(-1);
  if (!list) throw new Error("No list with a refreshControl is mounted");
  await userEvent.pullToRefresh(list);
  await actAndFlush();
}
