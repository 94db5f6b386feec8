import { createStore } from "zustand";

/** What the screens of one count show. None of it is saved; the quantities are in `data/counts`. */
export interface CountViewState {
  /** The catalog item whose quantity the keypad edits. `null` hides the keypad. */
  activeItemId: string | null;
  /** The scan that reached the active item. While it is set, Next reopens the scanner. */
  activeScanText: string | null;
  /** Increases whenever the list must scroll to the active item. */
  scrollRequestCount: number;
  /** `false` until the first digit, which replaces the previous quantity. */
  isTyping: boolean;
  /** `null` while the search field is closed. */
  query: string | null;
  /**
   * The items that the Uncounted filter hides, or `null` without the filter. It is a snapshot, so
   * that a row does not vanish at its first digit.
   */
  hiddenItemIds: ReadonlySet<string> | null;
  overlay: "scanner" | "catalog" | null;
  isTorchOn: boolean;
  /** Closet item ids in the order they were counted, offered after the submit. */
  suggestedSequence: string[] | null;
}

export type CountViewStore = ReturnType<typeof createCountViewStore>;

export function createCountViewStore() {
  const store = createStore<CountViewState>(() => ({
    activeItemId: null,
    activeScanText: null,
    scrollRequestCount: 0,
    isTyping: false,
    query: null,
    hiddenItemIds: null,
    overlay: null,
    isTorchOn: false,
    suggestedSequence: null,
  }));

  /** Opens the keypad on a visible row, or hides it for `null`. */
  function activateItem(activeItemId: string | null) {
    const scrollRequestCount = store.getState().scrollRequestCount + 1;
    store.setState({ activeItemId, activeScanText: null, scrollRequestCount, isTyping: false });
  }

  /** Moves an open keypad to `itemId` without scrolling, since the next tap may follow at once. */
  function moveKeypad(itemId: string) {
    const { activeItemId } = store.getState();
    if (activeItemId !== null && activeItemId !== itemId) {
      store.setState({ activeItemId: itemId, activeScanText: null });
    }
  }

  /** Opens the keypad on an item that was reached from outside the list. */
  function jumpToItem(activeItemId: string, activeScanText: string | null = null) {
    activateItem(activeItemId);
    store.setState({ activeScanText, query: null, overlay: null });
  }

  /** Returns an item that became uncounted to the Uncounted filter. */
  function unhideItem(itemId: string) {
    const hiddenItemIds = new Set(store.getState().hiddenItemIds);
    if (hiddenItemIds.delete(itemId)) store.setState({ hiddenItemIds });
  }

  /** The keypad stays open below the overlay, so that the next scan does not resize the list. */
  function openOverlay(overlay: "scanner" | "catalog") {
    store.setState({ overlay });
  }

  function closeOverlay() {
    store.setState({ overlay: null, activeItemId: null, activeScanText: null });
  }

  return { ...store, activateItem, moveKeypad, jumpToItem, unhideItem, openOverlay, closeOverlay };
}
