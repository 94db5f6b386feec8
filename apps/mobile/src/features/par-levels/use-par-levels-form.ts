import { useState } from "react";

import { getParLevelsError, type ParLevels } from "@/domain/par-levels";

type ParLevelInputs = Record<keyof ParLevels, number | null>;

export type ParLevelsForm = ReturnType<typeof useParLevelsForm>;

/** An error shows only after a save attempt: raising par above max is a normal step of an edit. */
export function useParLevelsForm(savedLevels: ParLevelInputs) {
  const [edits, setEdits] = useState<Partial<ParLevelInputs>>({});
  const [wasValidated, setWasValidated] = useState(false);
  const levels = { par: savedLevels.par, max: savedLevels.max, ...edits };
  const error = getParLevelsError(levels);
  const { par, max } = levels;
  const validLevels = error || par === null || max === null ? null : { par, max };

  function validateLevels(): ParLevels | null {
    setWasValidated(true);
    return validLevels;
  }

  return {
    levels,
    validLevels,
    error: wasValidated ? error : null,
    hasChanges: levels.par !== savedLevels.par || levels.max !== savedLevels.max,
    editLevels: (changes: Partial<ParLevelInputs>) => setEdits({ ...edits, ...changes }),
    validateLevels,
  };
}
