import { router } from "expo-router";

import { StatusScreen } from "@/features/common/status-screen";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

export function NotFoundScreen() {
  return (
    <StatusScreen>
      <EmptyState
        icon="search"
        title="Nothing here"
        message="This link doesn't lead anywhere in Parline."
      >
        <Button label="Back to closets" size="small" onPress={() => router.replace("/")} />
      </EmptyState>
    </StatusScreen>
  );
}
