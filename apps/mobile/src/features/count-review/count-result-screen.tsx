import { router } from "expo-router";

import { useIsAdmin } from "@/data/auth/hooks";
import { useCountSession } from "@/data/counts/hooks";
import { useCalendar } from "@/features/common/use-calendar";
import { useCountContext } from "@/features/count/count-context";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";

import { CountStats } from "./count-stats";
import { FailedCountActions } from "./failed-count-actions";
import { SuggestionRow } from "./review-rows";
import { describeResult } from "./review-text";
import { SequenceOffer } from "./sequence-offer";
import { useCountSummary } from "./use-count-summary";
import { useUploadDelay } from "./use-upload-delay";

/** Follows a submitted count from the queue to the server. */
export function CountResultScreen() {
  const { sessionId, closetId, closetName } = useCountContext();
  const session = useCountSession(sessionId);
  const summary = useCountSummary();
  const calendar = useCalendar();
  const uploadDelay = useUploadDelay();
  const isAdmin = useIsAdmin();
  if (!session) return null;

  const canOrder = isAdmin && session.status === "submitted" && summary.suggestions.length > 0;
  return (
    <Screen>
      <ScreenHeader title={closetName} />
      <SectionedList
        sections={[{ title: "Suggested reorder", items: summary.suggestions }]}
        getKey={(suggestion) => suggestion.closetItem.id}
        renderRow={(suggestion) => <SuggestionRow suggestion={suggestion} />}
        ListHeaderComponent={
          <>
            <EmptyState {...describeResult(session, uploadDelay, calendar)} />
            <Section>
              <CountStats summary={summary} />
              <SequenceOffer />
            </Section>
          </>
        }
      />
      <BottomBar>
        {canOrder && (
          <Button
            label="Create order"
            icon="order"
            variant="secondary"
            onPress={() => router.replace(`/closets/${closetId}/new-order`)}
          />
        )}
        {session.status === "failed" ? (
          <FailedCountActions sessionId={sessionId} />
        ) : (
          <Button label="Done" onPress={() => router.dismissTo("/")} />
        )}
      </BottomBar>
    </Screen>
  );
}
