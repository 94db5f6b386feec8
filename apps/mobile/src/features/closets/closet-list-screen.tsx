import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";

import { useCurrentUser } from "@/data/auth/hooks";
import { useClosets } from "@/data/closets/hooks";
import { QueryFallback } from "@/features/common/query-fallback";
import { useRefetchOnFocus } from "@/features/common/use-refetch-on-focus";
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
          <ClosetList closets={closets} />
          <Button
            label="Scan"
            icon="qrCode"
            onPress={() => router.navigate("/scan")}
            style={styles.scan}
          />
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
  scan: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    boxShadow: FLOATING_SHADOW,
  },
});
