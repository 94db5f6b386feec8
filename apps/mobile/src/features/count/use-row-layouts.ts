import { useWindowDimensions } from "react-native";

import type { CountRow } from "@/domain/count-session";
import { spacing, touchTargets } from "@/theme/tokens";
import { DRAG_HANDLE_WIDTH } from "@/ui/draggable-row";
import { STEPPER_VALUE_WIDTH } from "@/ui/stepper";
import { useIsLargeText, useTextScale } from "@/ui/text-scale";

import { calculateRowLayouts, type RowLayout } from "./count-row-layout";

export function useRowLayouts(rows: readonly CountRow[]): RowLayout[] {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const isStacked = useIsLargeText();
  const stepperWidth = 2 * touchTargets.minimum + STEPPER_VALUE_WIDTH * textScale;
  const contentWidth = width - DRAG_HANDLE_WIDTH - spacing.lg;
  const textWidth = isStacked ? contentWidth : contentWidth - stepperWidth - spacing.md;
  return calculateRowLayouts(rows, { textWidth, textScale, isStacked });
}
