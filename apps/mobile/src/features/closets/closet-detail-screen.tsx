import { router, useLocalSearchParams } from "expo-router";

import { useIsAdmin } from "@/data/auth/hooks";
import { useRefreshClosets } from "@/data/closets/hooks";
import { useCountSelector } from "@/data/counts/hooks";
import { getClosetStatus } from "@/domain/closet-status";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { useCalendar } from "@/features/common/use-calendar";
import { Chip, type ChipProps } from "@/ui/chip";
import { EmptyState } from "@/ui/empty-state";
import { List } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

import { ClosetItemRow } from "./closet-item-row";
import { ClosetOverview } from "./closet-overview";
import { CLOSET_STATUS_CHIPS } from "./closet-text";
import { StartCountBar } from "./start-count-bar";

const VALIDATED_CHIP: ChipProps = { label: "Validated", tone: "success", icon: "checkCircle" };

export function ClosetDetailScreen({ closet, closetItems }: ClosetScreenProps) {
  const { scannedCode } = useLocalSearchParams<{ scannedCode?: string }>();
  const calendar = useCalendar();
  const isAdmin = useIsAdmin();
  const refreshClosets = useRefreshClosets();
  const status = useCountSelector((sessions) => getClosetStatus(closet, sessions, calendar.today));
  const isValidated = scannedCode === closet.qrCode;
  const chip = isValidated ? VALIDATED_CHIP : CLOSET_STATUS_CHIPS[status];

  return (
    <Screen>
      <ScreenHeader trailing={chip && <Chip {...chip} />} />
      <List
        data={closetItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ClosetItemRow
            item={item}
            onPress={
              isAdmin ? () => router.navigate(`/closets/${closet.id}/items/${item.id}`) : undefined
            }
          />
        )}
        onRefresh={refreshClosets}
        ListHeaderComponent={
          <ClosetOverview closet={closet} closetItems={closetItems} calendar={calendar} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="package"
            title="No items yet"
            message={
              isAdmin
                ? "Link items from your supplier's catalog, or scan them during a count."
                : "Start a count and scan what's on the shelves, or ask an admin to link items."
            }
          />
        }
      />
      <StartCountBar closet={closet} today={calendar.today} isValidated={isValidated} />
    </Screen>
  );
}
