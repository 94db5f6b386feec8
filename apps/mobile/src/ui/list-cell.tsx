import type { ComponentProps } from "react";
import { type LayoutChangeEvent, View } from "react-native";

function isStaleIndexError(error: unknown): boolean {
  return error instanceof Error && error.message.includes("not enough layouts");
}

/**
 * FlashList 2.3 throws when a cell's layout event arrives after a search or a refresh has shortened
 * the list past that cell: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  function handleLayout(event: LayoutChangeEvent) {
    if (!onLayout) return;
    try {
      onLayout(event);
    } catch (error) {
      if (!isStaleIndexError(error)) throw error;
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
