import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useIsAdmin } from "@/data/auth/hooks";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatCount } from "@/features/common/format-number";
import { OfflineBanner } from "@/features/common/offline-banner";
import { useAlreadyCountedMessage } from "@/features/common/use-already-counted-message";
import type { Calendar } from "@/features/common/use-calendar";
import { useParRecommendations } from "@/features/par-levels/use-par-recommendations";
import { spacing, touchTargets } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { Section } from "@/ui/section";
import { StatGroup } from "@/ui/stat-group";
import { Text } from "@/ui/text";

import { ClosetActions } from "./closet-actions";
import { getScheduleStats } from "./closet-text";

/** Everything above the item list on Closet Detail. */
export function ClosetOverview({
  closet,
  closetItems,
  calendar,
}: ClosetScreenProps & { calendar: Calendar }) {
  const isAdmin = useIsAdmin();
  const alreadyCountedMessage = useAlreadyCountedMessage(closet);
  const recommendationCount = useParRecommendations(closet, closetItems).size;
  const openParLevels = () => router.navigate(`/closets/${closet.id}/items`);

  return (
    <>
      <Section>
        <PageTitle title={closet.name} subtitle={closet.locationText} />
        <OfflineBanner detail="You can still count" />
        <StatGroup stats={getScheduleStats(closet, calendar)} />
        {alreadyCountedMessage !== null && (
          <Notice tone="info" icon="checkCircle" title={alreadyCountedMessage} />
        )}
      </Section>
      <ClosetActions closet={closet} calendar={calendar} />
      {/* Below the actions, which must not move when the history arrives. */}
      {recommendationCount > 0 && (
        <View style={styles.recommendations}>
          <Notice
            tone="accent"
            icon="idea"
            title={`New par/max suggested for ${formatCount(recommendationCount, "item")}`}
            onPress={openParLevels}
          />
        </View>
      )}
      {closetItems.length > 0 && (
        <View style={styles.listHeader}>
          <Text role="heading" size="label" color="textMuted">
            {formatCount(closetItems.length, "item")}
          </Text>
          {isAdmin && (
            <Button label="Edit par/max" variant="text" size="small" onPress={openParLevels} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recommendations: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  listHeader: {
    minHeight: touchTargets.minimum,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
