import { type ReactNode, useRef } from "react";
import {
  type AccessibilityActionEvent,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { type ColorName, useColors } from "@/theme/colors";
import { FLOATING_SHADOW, spacing, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";

/** The space that the handle takes from its row. Its touch target extends over the text. */
export const DRAG_HANDLE_WIDTH = 36;

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface DraggableRowProps {
  /** Names the row in the handle's accessibility label. */
  label: string;
  /** Called for the screen reader's move actions. Without it the row has no handle. */
  onMove?: (offset: 1 | -1) => void;
  background?: ColorName;
  style?: ViewProps["style"];
  children: ReactNode;
}

/** A row of a `DragList`. */
export function DraggableRow({
  label,
  onMove,
  background = "background",
  style,
  children,
}: DraggableRowProps) {
  const colors = useColors();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const dragTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A drag that starts after its touch has ended never ends, and the list stops scrolling. The timer
  // lets the end of a brief touch, if it is already queued, cancel the drag.
  function scheduleDrag() {
    dragTimer.current = setTimeout(startDrag);
  }

  function cancelDrag() {
    clearTimeout(dragTimer.current);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onMove?.(nativeEvent.actionName === "moveUp" ? -1 : 1);
  }

  return (
    <View
      style={[
        styles.row,
        {
          backgroundColor: colors[isDragging ? "accentSurface" : background],
          borderColor: colors.border,
        },
        !onMove && styles.withoutHandle,
        isDragging && styles.dragging,
        style,
      ]}
    >
      {onMove && (
        <Pressable
          role="button"
          aria-label={`Move ${label}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPressIn={scheduleDrag}
          onPressOut={cancelDrag}
          onTouchEnd={cancelDrag}
          style={styles.handle}
        >
          <Icon name="dragHandle" color="textMuted" />
        </Pressable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  withoutHandle: { paddingLeft: spacing.lg },
  dragging: { boxShadow: FLOATING_SHADOW },
  handle: {
    alignSelf: "stretch",
    zIndex: 1,
    width: touchTargets.minimum,
    justifyContent: "center",
    marginRight: DRAG_HANDLE_WIDTH - touchTargets.minimum,
    paddingLeft: spacing.sm,
  },
});
