import { router } from "expo-router";

import type { Closet } from "@/api/generated/model";
import { useIsAdmin } from "@/data/auth/hooks";
import { formatDay } from "@/features/common/format-date";
import { formatProgress } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import { ActionTiles } from "@/ui/action-tiles";
import type { IconName } from "@/ui/icons";
import { ListRow } from "@/ui/list-row";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function LinkRow({ icon, title, detail, onPress }: LinkRowProps) {
  return (
    <ListRow
      icon={icon}
      hasChevron
      accessibilityLabel={joinDetails(title, detail)}
      onPress={onPress}
    >
      <Text size="label" font="medium">
        {title}
      </Text>
      <Text size="caption" color="textMuted">
        {detail}
      </Text>
    </ListRow>
  );
}

function describeLastCount({ lastCount }: Closet): string {
  if (!lastCount) return "No counts yet";
  const { countedLineCount, lineCount, countedByName } = lastCount;
  return `Last time: ${formatProgress(countedLineCount, lineCount)} by ${countedByName}`;
}

export function ClosetActions({ closet, calendar }: { closet: Closet; calendar: Calendar }) {
  const isAdmin = useIsAdmin();
  const { id, lastOrderedAt } = closet;
  const openSequence = () => router.navigate(`/closets/${id}/sequence`);

  return (
    <>
      {isAdmin ? (
        <Section>
          <ActionTiles
            actions={[
              { label: "Reorder sequence", icon: "sequence", onPress: openSequence },
              {
                label: "Link item",
                icon: "link",
                onPress: () => router.navigate(`/closets/${id}/link`),
              },
              {
                label: "Create order",
                icon: "order",
                onPress: () => router.navigate(`/closets/${id}/new-order`),
              },
            ]}
          />
        </Section>
      ) : (
        <LinkRow
          icon="sequence"
          title="Reorder sequence"
          detail="Put the list in shelf order"
          onPress={openSequence}
        />
      )}
      <LinkRow
        icon="history"
        title="Count history"
        detail={describeLastCount(closet)}
        onPress={() => router.navigate(`/closets/${id}/history`)}
      />
      {isAdmin && (
        <LinkRow
          icon="receipt"
          title="Orders"
          detail={
            lastOrderedAt
              ? `Last ordered ${formatDay(lastOrderedAt, calendar)}`
              : "Nothing ordered yet"
          }
          onPress={() => router.navigate(`/closets/${id}/orders`)}
        />
      )}
    </>
  );
}
