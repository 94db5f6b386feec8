import { router } from "expo-router";

import type { SubmittedCount } from "@/api/generated/model";
import { useCountHistory } from "@/data/history/hooks";
import { getCountedLineCount } from "@/domain/count-session";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatDayAndTime } from "@/features/common/format-date";
import { formatProgress } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { loadNextPage, NextPageFooter } from "@/features/common/next-page-footer";
import { OfflineBanner } from "@/features/common/offline-banner";
import { QueryFallback } from "@/features/common/query-fallback";
import { type Calendar, useCalendar } from "@/features/common/use-calendar";
import { Chip } from "@/ui/chip";
import { EmptyState } from "@/ui/empty-state";
import { List } from "@/ui/list";
import { ListRow } from "@/ui/list-row";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { getValidationChip } from "./validation-chip";

function PastCountRow({ count, calendar }: { count: SubmittedCount; calendar: Calendar }) {
  const time = formatDayAndTime(count.submittedAt, calendar);
  const progress = formatProgress(getCountedLineCount(count.lines), count.lines.length);
  const detail = joinDetails(count.countedByName, progress);
  const chip = getValidationChip(count.qrValidated);
  return (
    <ListRow
      accessibilityLabel={joinDetails(time, detail, chip.label)}
      trailing={<Chip {...chip} />}
      onPress={() => router.navigate(`/closets/${count.closetId}/history/${count.sessionId}`)}
    >
      <Text>{time}</Text>
      <Text size="caption" color="textMuted">
        {detail}
      </Text>
    </ListRow>
  );
}

export function CountHistoryScreen({ closet }: ClosetScreenProps) {
  const calendar = useCalendar();
  const historyQuery = useCountHistory(closet.id);

  return (
    <Screen>
      <ScreenHeader title="Count history" />
      <List
        data={historyQuery.data}
        keyExtractor={(count) => count.sessionId}
        renderItem={({ item }) => <PastCountRow count={item} calendar={calendar} />}
        onRefresh={() => historyQuery.refetch()}
        onEndReached={() => loadNextPage(historyQuery)}
        ListHeaderComponent={
          <Section>
            <PageTitle title={closet.name} subtitle={closet.locationText} />
            {historyQuery.data && <OfflineBanner />}
          </Section>
        }
        ListFooterComponent={<NextPageFooter query={historyQuery} />}
        ListEmptyComponent={
          historyQuery.data ? (
            <EmptyState
              icon="history"
              title="No counts yet"
              message="A count appears here once it has uploaded."
            />
          ) : (
            <QueryFallback query={historyQuery} subject="past counts" />
          )
        }
      />
    </Screen>
  );
}
