import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { hasErrorStatus } from "@/api/errors";
import { useClosetItems } from "@/data/closets/hooks";
import { useCountActions, useSessionSelector } from "@/data/counts/hooks";
import { QueryFallback } from "@/features/common/query-fallback";
import { StatusScreen } from "@/features/common/status-screen";
import { EmptyState } from "@/ui/empty-state";
import { useStackOptions } from "@/ui/use-stack-options";

import { CountContext } from "./count-context";
import { createCountViewStore } from "./count-view-store";

interface CountStackProps {
  sessionId: string;
  closetId: string;
  closetName: string;
  isDraft: boolean;
}

function CountStack({ sessionId, closetId, closetName, isDraft }: CountStackProps) {
  const stackOptions = useStackOptions();
  const [view] = useState(createCountViewStore);
  const itemsQuery = useClosetItems(closetId);
  // The draft of a closet that was removed can still be submitted with the lines it has.
  const closetItems = itemsQuery.data ?? (hasErrorStatus(itemsQuery.error, 404) ? [] : null);

  // A count that was only opened must not leave its closet "In progress".
  const { deleteDraftIfEmpty } = useCountActions();
  useEffect(() => () => deleteDraftIfEmpty(sessionId), [deleteDraftIfEmpty, sessionId]);

  if (!closetItems) {
    return (
      <StatusScreen title={closetName}>
        <QueryFallback query={itemsQuery} subject="this closet's items" />
      </StatusScreen>
    );
  }
  return (
    <CountContext value={{ sessionId, closetId, closetName, closetItems, view }}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isDraft}>
          <Stack.Screen name="index" />
          <Stack.Screen name="review" />
        </Stack.Protected>
        <Stack.Protected guard={!isDraft}>
          <Stack.Screen name="result" />
        </Stack.Protected>
      </Stack>
    </CountContext>
  );
}

/** A draft shows the count and its review. Submitting it replaces both with the result. */
export function CountLayout() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const count = useSessionSelector(sessionId, (session) => {
    if (!session) return null;
    const { closetId, closetName, status } = session;
    return { closetId, closetName, isDraft: status === "draft" };
  });

  if (!count) {
    return (
      <StatusScreen>
        <EmptyState
          icon="closet"
          title="Count not found"
          message="This count is no longer on this phone."
        />
      </StatusScreen>
    );
  }
  return <CountStack key={sessionId} sessionId={sessionId} {...count} />;
}
