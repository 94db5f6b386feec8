import { router } from "expo-router";

import type { Closet } from "@/api/generated/model";
import { useCountActions } from "@/data/counts/hooks";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatCount } from "@/features/common/format-number";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";

import { useClosetProgress } from "./use-closet-progress";

interface StartCountBarProps {
  closet: Closet;
  today: CalendarDate;
  isValidated: boolean;
}

export function StartCountBar({ closet, today, isValidated }: StartCountBarProps) {
  const { startDraft } = useCountActions();
  const { draftCountedCount } = useClosetProgress(closet, today);
  const hasDraft = draftCountedCount !== null;

  function openCount() {
    const draft = startDraft(closet, isValidated);
    router.navigate(`/counts/${draft.id}`);
  }

  return (
    <BottomBar>
      {hasDraft && (
        <Text size="caption" color="textMuted" align="center">
          Your draft has {formatCount(draftCountedCount, "item")} counted.
        </Text>
      )}
      <Button label={hasDraft ? "Resume count" : "Start count"} onPress={openCount} />
    </BottomBar>
  );
}
