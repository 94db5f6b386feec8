import { useReducer } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { useSaveSequence } from "@/data/closets/hooks";
import { showStorageError } from "@/features/common/storage-error";
import { showToast } from "@/ui/toast";

import { useCountContext } from "./count-context";

/** Saves each move as the closet's sequence, and offers Undo, since a glove can catch a handle. */
export function useMoveItem() {
  const { closetId, closetItems } = useCountContext();
  const saveSequence = useSaveSequence();
  // The list shows a drop until its next render, which a refused move would otherwise not cause.
  const [refusedMoveCount, refuseMove] = useReducer((count: number) => count + 1, 0);

  function handleSaveFailure() {
    refuseMove();
    showStorageError();
  }

  function moveItem(from: number, to: number) {
    // Added rows follow the closet's items and have no position in its sequence.
    const targetIndex = Math.max(Math.min(to, closetItems.length - 1), 0);
    const movedItem = closetItems[from];
    if (!movedItem || targetIndex === from) return refuseMove();

    const previousIds = closetItems.map((item) => item.id);
    const undoMove = () => void saveSequence(closetId, previousIds).catch(showStorageError);
    const offerUndo = () =>
      showToast({
        icon: "sequence",
        message: `Moved ${movedItem.catalogItem.description}`,
        position: "top",
        action: { label: "Undo", onPress: undoMove },
      });
    saveSequence(closetId, reorderItems(previousIds, from, targetIndex)).then(
      offerUndo,
      handleSaveFailure,
    );
  }

  return { moveItem, refusedMoveCount };
}
