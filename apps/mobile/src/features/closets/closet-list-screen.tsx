import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";

import { useCurrentUser } from "@/data/auth/hooks";
import { useClosets } from "@/data/closets/hooks";
import { QueryFallback } from "@/features/common/query-fallback";
import { useRefetchOnFocus } from "@/features/common/use-refetch-on-focus";
import { DownloadBanner } from "@/features/sync/download-banner";
import { FLOATING_SHADOW, spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { TabTitle } from "@/ui/tab-title";

import { ClosetList } from "./closet-list";

export function ClosetListScreen() {
  const { account } = useCurrentUser();
  const closetsQuery = useClosets();
  const closets = closetsQuery.data;
  useRefetchOnFocus(closetsQuery.refetch);

  return (
    <Screen>
      <TabTitle title="Closets" detail={account.name} />
      {closets ? (
        <>
          <ClosetList closets={closets} closetsQuery={closetsQuery} />
          <View style={styles.floatingRow}>
            <DownloadBanner />
            <Button
              label="Scan"
              icon="qrCode"
              onPress={() => router.navigate("/scan")}
              style={styles.scan}
            />
          </View>
        </>
      ) : (
        <ScrollView>
          <QueryFallback query={closetsQuery} subject="your closets" />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingRow: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  scan: {
    paddingHorizontal: spacing.xl,
    boxShadow: FLOATING_SHADOW,
  },
});
