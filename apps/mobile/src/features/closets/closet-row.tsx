import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import type { Closet } from "@/api/generated/model";
import { formatTimeOrDay } from "@/features/common/format-date";
import { formatCount } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import { spacing } from "@/theme/tokens";
import { Chip } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { SplitRow } from "@/ui/split-row";
import { Text } from "@/ui/text";

import { CLOSET_STATUS_CHIPS, formatDueDate } from "./closet-text";
import { useClosetProgress } from "./use-closet-progress";

export function ClosetRow({ closet, calendar }: { closet: Closet; calendar: Calendar }) {
  const { status, draftCountedCount, pendingSubmittedAt } = useClosetProgress(
    closet,
    calendar.today,
  );
  const chip = CLOSET_STATUS_CHIPS[status];
  const countedAt = pendingSubmittedAt ?? closet.lastCountedAt;
  const schedule = joinDetails(
    formatDueDate(closet, calendar),
    draftCountedCount !== null && `${draftCountedCount} counted`,
  );
  const summary = joinDetails(
    countedAt ? `Counted ${formatTimeOrDay(countedAt, calendar)}` : "Never counted",
    formatCount(closet.itemCount, "item"),
  );

  return (
    <ListRow
      accessibilityLabel={joinDetails(
        closet.name,
        chip?.label,
        closet.locationText,
        schedule,
        summary,
      )}
      onPress={() => router.navigate(`/closets/${closet.id}`)}
    >
      <SplitRow trailing={chip && <Chip {...chip} />}>
        <Text font="medium">{closet.name}</Text>
      </SplitRow>
      <Text size="label" color="textMuted">
        {closet.locationText}
      </Text>
      <View style={styles.footer}>
        <Text size="caption" font="medium">
          {schedule}
        </Text>
        <Text size="caption" color="textMuted">
          {summary}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
