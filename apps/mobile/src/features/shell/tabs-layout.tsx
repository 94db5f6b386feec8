import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsAdmin } from "@/data/auth/hooks";
import { useQueueCounts } from "@/features/sync/use-queue-counts";
import { useColors } from "@/theme/colors";
import { fonts, spacing, textSizes } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import type { IconName } from "@/ui/icons";

const TAB_BAR_HEIGHT = 64;

function getTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} color={focused ? "text" : "textMuted"} />
    ),
  };
}

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAdmin = useIsAdmin();
  const { pendingCount, failedCount } = useQueueCounts();
  const badgeCount = pendingCount + failedCount;

  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        // As in both systems' own tab bars: four enlarged labels would not fit.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: colors.accent, color: colors.onAccent },
        ],
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions("Closets", "closet")} />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="orders" options={getTabOptions("Orders", "order")} />
      </Tabs.Protected>
      <Tabs.Screen
        name="sync"
        options={{
          ...getTabOptions("Sync", "upload"),
          tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
        }}
      />
      <Tabs.Screen name="settings" options={getTabOptions("Settings", "settings")} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 1, elevation: 0 },
  label: { ...textSizes.caption, fontFamily: fonts.medium, fontWeight: "normal" },
  badge: {
    top: -spacing.xs,
    end: -spacing.md,
    fontFamily: fonts.medium,
    fontSize: textSizes.caption.fontSize,
  },
});
