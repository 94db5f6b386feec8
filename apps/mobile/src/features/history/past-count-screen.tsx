import { useLocalSearchParams } from "expo-router";

import type { SubmittedCountLine } from "@/api/generated/model";
import { useCountHistory } from "@/data/history/hooks";
import { getUnitName } from "@/domain/unit-of-measure";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatDayAndTime } from "@/features/common/format-date";
import { formatNumber } from "@/features/common/format-number";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { QueryFallback } from "@/features/common/query-fallback";
import { StatusScreen } from "@/features/common/status-screen";
import { useCalendar } from "@/features/common/use-calendar";
import { Chip } from "@/ui/chip";
import { EmptyState } from "@/ui/empty-state";
import { ListRow } from "@/ui/list-row";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";
import { Text } from "@/ui/text";

import { getValidationChip } from "./validation-chip";

function PastLineRow({ line }: { line: SubmittedCountLine }) {
  const quantity = line.quantity === null ? null : formatNumber(line.quantity);
  const details = [getUnitName(line.unitOfMeasure), line.addedByScan && "Added by scan"];
  return (
    <ListRow
      accessibilityLabel={joinDetails(line.description, quantity ?? "Not counted", ...details)}
      trailing={
        <Text font="medium" tabular>
          {quantity}
        </Text>
      }
    >
      <Text>{line.description}</Text>
      <ItemCaption itemNumber={line.catalogItemId} details={details} />
    </ListRow>
  );
}

export function PastCountScreen({ closet }: ClosetScreenProps) {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const calendar = useCalendar();
  const historyQuery = useCountHistory(closet.id);
  const count = historyQuery.data?.find((pastCount) => pastCount.sessionId === sessionId);

  if (!count) {
    return (
      <StatusScreen title={closet.name}>
        {historyQuery.data ? (
          <EmptyState
            icon="history"
            title="Count not found"
            message="Go back and pick a count from the history."
          />
        ) : (
          <QueryFallback query={historyQuery} subject="this count" />
        )}
      </StatusScreen>
    );
  }

  const countedLines = count.lines.filter((line) => line.quantity !== null);
  const uncountedLines = count.lines.filter((line) => line.quantity === null);
  return (
    <Screen>
      <ScreenHeader title={closet.name} />
      <SectionedList
        sections={[
          { title: `Counted · ${countedLines.length}`, items: countedLines },
          { title: `Uncounted · ${uncountedLines.length}`, items: uncountedLines },
        ]}
        getKey={(line) => line.catalogItemId}
        renderRow={(line) => <PastLineRow line={line} />}
        ListHeaderComponent={
          <Section>
            <PageTitle
              title={formatDayAndTime(count.submittedAt, calendar)}
              subtitle={`Counted by ${count.countedByName}`}
            />
            <Chip {...getValidationChip(count.qrValidated)} />
          </Section>
        }
      />
    </Screen>
  );
}
