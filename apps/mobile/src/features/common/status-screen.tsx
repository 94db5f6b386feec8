import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

/** Frames a loading, error or empty state that takes a whole screen. */
export function StatusScreen({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView>{children}</ScrollView>
    </Screen>
  );
}
