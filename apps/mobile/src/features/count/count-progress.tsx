import { StyleSheet, View } from "react-native";

import { useSaveStatus } from "@/data/counts/hooks";
import { formatProgress } from "@/features/common/format-number";
import { spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";
import { useIsLargeText } from "@/ui/text-scale";
import { useAnnouncement } from "@/ui/use-announcement";

import { useCountContext, useCountedLineCount } from "./count-context";
import { SaveFailureNotice } from "./save-failure-notice";

const SAVE_INDICATORS = {
  saving: { label: "Saving…", icon: "clock", color: "textMuted" },
  saved: { label: "Draft saved", icon: "check", color: "textMuted" },
  failed: { label: "Not saved", icon: "error", color: "danger" },
} as const;

function SaveIndicator() {
  const { label, icon, color } = SAVE_INDICATORS[useSaveStatus(useCountContext().sessionId)];
  const isLargeText = useIsLargeText();
  return (
    <View accessible role="group" aria-label={label} style={styles.indicator}>
      <Icon name={icon} size={16} color={color} />
      {!isLargeText && (
        <Text size="caption" color={color}>
          {label}
        </Text>
      )}
    </View>
  );
}

export function CountProgress({ rowCount }: { rowCount: number }) {
  const countedCount = useCountedLineCount();
  const progress = formatProgress(countedCount, rowCount);
  const isComplete = rowCount > 0 && countedCount === rowCount;
  useAnnouncement(progress);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text size="label" font="medium" color={isComplete ? "success" : "text"}>
          {progress}
        </Text>
        <SaveIndicator />
      </View>
      <ProgressBar
        label="Count progress"
        value={countedCount}
        max={rowCount}
        color={isComplete ? "success" : "primary"}
      />
      <SaveFailureNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  indicator: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
