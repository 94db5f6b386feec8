import { useKeepAwake } from "expo-keep-awake";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useClosets } from "@/data/closets/hooks";
import { useAlreadyCountedMessage } from "@/features/common/use-already-counted-message";
import { Button } from "@/ui/button";
import { KeyboardArea } from "@/ui/keyboard-area";
import { Screen } from "@/ui/screen";
import { navigateBack, ScreenHeader } from "@/ui/screen-header";
import { hideToast, showToast } from "@/ui/toast";

import { useCountContext, useCountView } from "./count-context";
import { CountFilters } from "./count-filters";
import { CountFooter } from "./count-footer";
import { CountList } from "./count-list";
import { CountOverlay } from "./count-overlay";
import { CountProgress } from "./count-progress";
import { useBackHidesKeypad } from "./use-back-hides-keypad";
import { useCountRows, useVisibleRows } from "./use-count-rows";

/** Review moves up here while the keypad takes the bottom bar's space. */
function HeaderAction({ onReview }: { onReview: () => void }) {
  const isKeypadOpen = useCountView((state) => state.activeItemId !== null);
  return isKeypadOpen ? (
    <Button label="Review" size="small" onPress={onReview} />
  ) : (
    <Button label="Save draft" variant="secondary" size="small" onPress={navigateBack} />
  );
}

export function CountScreen() {
  const { sessionId, closetId, closetName } = useCountContext();
  const closets = useClosets().data ?? [];
  const rows = useCountRows();
  const visibleRows = useVisibleRows(rows);
  const alreadyCountedMessage = useAlreadyCountedMessage(closets.find(({ id }) => id === closetId));
  const openReview = () => router.navigate(`/counts/${sessionId}/review`);
  useBackHidesKeypad();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Undo and "Link to closet" apply to this screen only.
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? hideToast : undefined), [isFocused]);

  useEffect(() => {
    if (alreadyCountedMessage)
      showToast({ icon: "alert", message: alreadyCountedMessage, position: "top" });
  }, [alreadyCountedMessage]);

  return (
    <Screen>
      <ScreenHeader title={closetName} trailing={<HeaderAction onReview={openReview} />} />
      <CountProgress rowCount={rows.length} />
      <CountFilters rowCount={rows.length} />
      <KeyboardArea>
        <CountList visibleRows={visibleRows} totalRowCount={rows.length} />
        <CountFooter visibleRows={visibleRows} onReview={openReview} />
      </KeyboardArea>
      <CountOverlay rows={rows} closets={closets} />
    </Screen>
  );
}
