import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import { ScrollView } from "react-native";

import { ColorsProvider } from "@/theme/colors-provider";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";

/** Replaces the root layout, providers included. */
export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ColorsProvider>
      <Screen>
        <ScrollView>
          <EmptyState
            icon="alert"
            tone="warning"
            title="Something went wrong"
            message="Your saved drafts and queued counts are still on this phone."
          >
            <Button label="Try again" size="small" onPress={retry} />
            <Button label="Restart Parline" variant="text" size="small" onPress={reloadAppAsync} />
          </EmptyState>
        </ScrollView>
      </Screen>
    </ColorsProvider>
  );
}
