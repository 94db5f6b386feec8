import { StyleSheet, View } from "react-native";

import { useOfflineDataStatus } from "@/data/downloads/hooks";
import { useColors } from "@/theme/colors";
import { FLOATING_SHADOW, radii, spacing, touchTargets } from "@/theme/tokens";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";

/** Floats over the list, so that no row moves under the user's thumb when a download ends. */
export function DownloadBanner() {
  const colors = useColors();
  const { closets, catalog } = useOfflineDataStatus();
  // Closets are updated after every count, too briefly to be worth showing.
  const isSavingClosets = closets.status === "downloading" && closets.updatedAt === null;
  if (!isSavingClosets && catalog.status !== "downloading") return null;

  const title = `Saving ${isSavingClosets ? "closets" : "the catalog"} for offline use`;
  const { downloadedCount, totalCount } = isSavingClosets ? closets : catalog;
  return (
    <View style={[styles.banner, { backgroundColor: colors.raisedSurface }]}>
      <Text size="caption" font="medium">
        {title}
      </Text>
      <ProgressBar label={title} value={downloadedCount} max={totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexBasis: 180,
    minHeight: touchTargets.large,
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.lg,
    boxShadow: FLOATING_SHADOW,
  },
});
