import { ITEM_IDS } from "./steps";

/** One entry per item of `ITEM_IDS`. */
type Quantities = (number | null)[];

/** What one user has entered for one closet. A missing draft equals one with nothing counted. */
export interface ClosetState {
  draft: Quantities;
  submittedCounts: Quantities[];
}

export const NOTHING_COUNTED: Quantities = ITEM_IDS.map(() => null);

export function toQuantities(
  lines: { catalogItemId: string; quantity: number | null }[],
): Quantities {
  return ITEM_IDS.map((id) => lines.find((line) => line.catalogItemId === id)?.quantity ?? null);
}

/** Ignores the order of `counts`. */
export function formatCounts(counts: Quantities[]): string {
  return counts
    .map((quantities) => JSON.stringify(quantities))
    .sort()
    .join(" ");
}

function formatState({ draft, submittedCounts }: ClosetState): string {
  return `draft ${JSON.stringify(draft)}, submitted ${formatCounts(submittedCounts)}`;
}

/**
 * Tracks the states that the phone may hold after a restart: the last one that it showed as
 * saved, and each later one, whose write may or may not have completed.
 */
export function createClosetModel() {
  let shownState: ClosetState = { draft: NOTHING_COUNTED, submittedCounts: [] };
  let allowedStates = [shownState];

  return {
    getShownState: () => shownState,

    /** The phone has begun to write `state`. */
    allowState(state: ClosetState): void {
      allowedStates.push(state);
    },

    /** The phone reported that it did not write `state`. */
    forbidState(state: ClosetState): void {
      allowedStates = allowedStates.filter((allowedState) => allowedState !== state);
    },

    showState(state: ClosetState): void {
      shownState = state;
    },

    /** The phone showed `state` as saved, so no earlier state may return. */
    confirmState(state: ClosetState): void {
      if (allowedStates.includes(state))
        allowedStates = allowedStates.slice(allowedStates.indexOf(state));
    },

    /** Fails unless `state` is allowed, and continues from it. */
    assertAllowed(state: ClosetState): void {
      expect(allowedStates.map(formatState)).toContain(formatState(state));
      shownState = state;
      allowedStates = [state];
    },
  };
}

export type ClosetModel = ReturnType<typeof createClosetModel>;
