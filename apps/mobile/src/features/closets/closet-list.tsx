import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Closet } from "@/api/generated/model";
import { useRefreshClosets } from "@/data/closets/hooks";
import { getScheduleStatus } from "@/domain/closet-status";
import { createTextMatcher } from "@/domain/text-search";
import type { RetryableQuery } from "@/features/common/query-fallback";
import { RefreshFailureNotice } from "@/features/common/refresh-failure-notice";
import { useCalendar } from "@/features/common/use-calendar";
import { SyncBanner } from "@/features/sync/sync-banner";
import { spacing, touchTargets } from "@/theme/tokens";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";
import { SearchInput } from "@/ui/search-input";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";

import { ClosetRow } from "./closet-row";

function compareByDueDate(first: Closet, second: Closet): number {
  return Date.parse(first.nextDueDate) - Date.parse(second.nextDueDate);
}

interface ClosetListProps {
  closets: Closet[];
  closetsQuery: RetryableQuery;
}

export function ClosetList({ closets, closetsQuery }: ClosetListProps) {
  const calendar = useCalendar();
  const refreshClosets = useRefreshClosets();
  const [query, setQuery] = useState("");

  const matchesQuery = createTextMatcher(query);
  const matches = closets
    .filter((closet) => matchesQuery(`${closet.name} ${closet.locationText}`))
    .sort(compareByDueDate);
  const isUpcoming = (closet: Closet) => getScheduleStatus(closet, calendar.today) === "upcoming";
  const dueClosets = matches.filter((closet) => !isUpcoming(closet));
  const upcomingClosets = matches.filter(isUpcoming);
  const hasClosets = closets.length > 0;

  return (
    <SectionedList
      sections={[
        { title: `Due · ${dueClosets.length}`, items: dueClosets },
        { title: `Upcoming · ${upcomingClosets.length}`, items: upcomingClosets },
      ]}
      getKey={(closet) => closet.id}
      renderRow={(closet) => <ClosetRow closet={closet} calendar={calendar} />}
      onRefresh={refreshClosets}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Section>
          <SyncBanner />
          <RefreshFailureNotice query={closetsQuery} />
          {hasClosets && <SearchInput label="Search closets" value={query} onChange={setQuery} />}
          {hasClosets && closets.every(isUpcoming) && (
            <Notice
              tone="success"
              icon="checkCircle"
              title="Nothing is due. You're all caught up."
            />
          )}
        </Section>
      }
      ListEmptyComponent={
        hasClosets ? (
          <EmptyState
            icon="search"
            title="No matching closets"
            message="Try another name or location."
          />
        ) : (
          <EmptyState
            icon="closet"
            title="No closets scheduled."
            message="Your supplier adds closets to your account. Pull down to check again."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating Scan button.
  content: { paddingBottom: touchTargets.large + spacing.xxl },
});
