import type { CatalogItem } from "@/api/generated/model";
import { useCountActions, useGetCountSession } from "@/data/counts/hooks";
import { getLineQuantity } from "@/data/counts/line-quantity";
import { addToQuantity, appendDigit, deleteDigit } from "@/domain/quantity-entry";
import { useServices } from "@/services/services";

import { useCountContext } from "./count-context";

/** Reads each quantity at the time of the press, so that the keys do not render as it changes. */
export function useQuantityEditor() {
  const { sessionId, view } = useCountContext();
  const { haptics } = useServices();
  const { setQuantity } = useCountActions();
  const getSession = useGetCountSession();

  function getQuantity(item: CatalogItem) {
    return getLineQuantity(getSession(sessionId).lines, item.id);
  }

  function applyEdit(item: CatalogItem, quantity: number | null, isTyping: boolean) {
    haptics.play("key");
    setQuantity(sessionId, item, quantity);
    view.moveKeypad(item.id);
    view.setState({ isTyping });
    if (quantity === null) view.unhideItem(item.id);
  }

  return {
    typeDigit: (item: CatalogItem, digit: number) => {
      const typedQuantity = view.getState().isTyping ? getQuantity(item) : null;
      applyEdit(item, appendDigit(typedQuantity, digit), true);
    },
    deleteLastDigit: (item: CatalogItem) => {
      applyEdit(item, deleteDigit(getQuantity(item)), true);
    },
    addAmount: (item: CatalogItem, amount: number) => {
      applyEdit(item, addToQuantity(getQuantity(item), amount), false);
    },
  };
}
