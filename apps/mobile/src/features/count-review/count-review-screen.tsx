import { router } from "expo-router";
import { useState } from "react";

import type { CatalogItem } from "@/api/generated/model";
import { LinkItemSheet } from "@/features/catalog/link-item-sheet";
import { formatNumber } from "@/features/common/format-number";
import { useCountContext } from "@/features/count/count-context";
import { SaveFailureNotice } from "@/features/count/save-failure-notice";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";

import { CountStats } from "./count-stats";
import { AddedRow, SuggestionRow, UncountedRow } from "./review-rows";
import { getReviewSections, type ReviewEntry } from "./review-sections";
import { describeOutlier } from "./review-text";
import { SubmitBar } from "./submit-bar";
import { useCountSummary } from "./use-count-summary";

export function CountReviewScreen() {
  const { sessionId, closetId, view } = useCountContext();
  const summary = useCountSummary();
  const [isExpanded, setIsExpanded] = useState(false);
  const [itemToLink, setItemToLink] = useState<CatalogItem | null>(null);
  const hasCountedLine = summary.counted.length > 0;

  function navigateToItem(catalogItemId: string) {
    view.jumpToItem(catalogItemId);
    router.dismissTo(`/counts/${sessionId}`);
  }

  function renderEntry(entry: ReviewEntry) {
    switch (entry.kind) {
      case "uncounted":
        return <UncountedRow item={entry.item} onCount={() => navigateToItem(entry.item.id)} />;
      case "showAllUncounted":
        return (
          <Button
            label={`Show all ${formatNumber(summary.uncounted.length)} uncounted`}
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        );
      case "suggestion":
        return <SuggestionRow suggestion={entry.suggestion} />;
      case "added":
        return <AddedRow row={entry.row} onLink={() => setItemToLink(entry.row.catalogItem)} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Review count" />
      <SectionedList
        sections={getReviewSections(summary, isExpanded)}
        getKey={(entry) => entry.key}
        renderRow={renderEntry}
        ListHeaderComponent={
          <Section>
            <SaveFailureNotice />
            <CountStats summary={summary} />
            {summary.outliers.map((outlier) => (
              <Notice
                key={outlier.closetItem.id}
                {...describeOutlier(outlier)}
                actionLabel="Recount"
                onPress={() => navigateToItem(outlier.closetItem.catalogItemId)}
              />
            ))}
            {hasCountedLine && summary.suggestions.length === 0 && (
              <Notice
                tone="success"
                icon="checkCircle"
                title="Nothing to reorder"
                message="None of the items you counted needs restocking."
              />
            )}
          </Section>
        }
      />
      <SubmitBar canSubmit={hasCountedLine} />
      {itemToLink && (
        <LinkItemSheet closetId={closetId} item={itemToLink} onClose={() => setItemToLink(null)} />
      )}
    </Screen>
  );
}
