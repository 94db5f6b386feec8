import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import type { Closet, ClosetItem } from "@/api/generated/model";
import { useClosetItems, useClosets } from "@/data/closets/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

import { QueryFallback } from "./query-fallback";
import { StatusScreen } from "./status-screen";

export interface ClosetScreenProps {
  closet: Closet;
  closetItems: ClosetItem[];
}

/** Renders `screen` once the route's closet and its items are available. */
export function ClosetLoader({
  screen: ClosetScreen,
}: {
  screen: ComponentType<ClosetScreenProps>;
}) {
  const { closetId } = useLocalSearchParams<{ closetId: string }>();
  const closetsQuery = useClosets();
  const itemsQuery = useClosetItems(closetId);
  const closet = closetsQuery.data?.find(({ id }) => id === closetId);

  if (closet && itemsQuery.data) {
    return <ClosetScreen closet={closet} closetItems={itemsQuery.data} />;
  }
  if (closetsQuery.data && !closet) {
    return (
      <StatusScreen>
        <EmptyState
          icon="closet"
          title="Closet removed"
          message="This closet is no longer on your account. A count you started is still in Sync."
        >
          <Button label="Back to closets" size="small" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </StatusScreen>
    );
  }
  return (
    <StatusScreen title={closet?.name}>
      <QueryFallback query={closet ? itemsQuery : closetsQuery} subject="this closet" />
    </StatusScreen>
  );
}
