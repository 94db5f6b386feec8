import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { TestInstance } from "test-renderer";

export type Name = string | RegExp;

function queryModal() {
  return screen.container.queryAll((element) => element.type === "Modal").at(-1);
}

/** A modal covers the screen behind it, which Testing Library would otherwise still search. */
export function getTopLayer() {
  return within(queryModal() ?? screen.container);
}

export function getButton(name: Name) {
  return getTopLayer().getByRole("button", { name });
}

export function queryButton(name: Name) {
  return getTopLayer().queryByRole("button", { name });
}

export function getHeading(name: Name) {
  return getTopLayer().getByRole("heading", { name });
}

/** A group is a list row or a figure that cannot be pressed. */
export function getGroup(name: Name) {
  return getTopLayer().getByRole("group", { name });
}

/** FlashList recycles its cells, so their order on screen is that of their `top` offsets. */
function getTopOffset(element: TestInstance | null): number {
  if (!element) return 0;
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getTopOffset(element.parent);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp): string[] {
  return getTopLayer()
    .queryAllByText(pattern)
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map(({ children }) => children.filter((child) => typeof child === "string").join(""));
}

export function listItemDescriptions(): string[] {
  return listTexts(/^(Gloves|Gauze|Saline|Tape|Swabs)$/);
}
