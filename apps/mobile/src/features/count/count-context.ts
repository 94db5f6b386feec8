import { createContext, use, useDeferredValue } from "react";
import { useStore } from "zustand";

import type { ClosetItem } from "@/api/generated/model";
import { useSessionSelector } from "@/data/counts/hooks";
import { type CountLine, getCountedLineCount } from "@/domain/count-session";

import type { CountViewState, CountViewStore } from "./count-view-store";

interface CountContextValue {
  sessionId: string;
  closetId: string;
  closetName: string;
  closetItems: ClosetItem[];
  view: CountViewStore;
}

export const CountContext = createContext<CountContextValue | null>(null);

export function useCountContext(): CountContextValue {
  const context = use(CountContext);
  if (!context) throw new Error("useCountContext must be called inside CountLayout");
  return context;
}

export function useCountView<Selection>(select: (state: CountViewState) => Selection): Selection {
  return useStore(useCountContext().view, select);
}

/** Re-renders only when the result of `select` changes, by shallow comparison. */
export function useCountLines<Selection>(select: (lines: CountLine[]) => Selection): Selection {
  const { sessionId } = useCountContext();
  return useSessionSelector(sessionId, (session) => select(session?.lines ?? []));
}

/** Deferred, so that a typed digit paints before the totals that it changes. */
export function useCountedLineCount(): number {
  return useDeferredValue(useCountLines(getCountedLineCount));
}
