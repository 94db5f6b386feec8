import type { CatalogItem } from "@/api/generated/model";
import type { CountedRow, CountSummary, ReorderSuggestion } from "@/domain/count-summary";
import type { ListSection } from "@/ui/sectioned-list";

// In a partial count, a full list of uncounted items would push the suggestions out of sight.
const COLLAPSED_UNCOUNTED_LIMIT = 3;

export type ReviewEntry = { key: string } & (
  | { kind: "uncounted"; item: CatalogItem }
  | { kind: "showAllUncounted" }
  | { kind: "suggestion"; suggestion: ReorderSuggestion }
  | { kind: "added"; row: CountedRow }
);

function getUncountedEntries({ uncounted }: CountSummary, isExpanded: boolean): ReviewEntry[] {
  const entries = uncounted.map(({ catalogItem }): ReviewEntry => ({
    key: catalogItem.id,
    kind: "uncounted",
    item: catalogItem,
  }));
  if (isExpanded || entries.length <= COLLAPSED_UNCOUNTED_LIMIT + 1) return entries;
  return [
    ...entries.slice(0, COLLAPSED_UNCOUNTED_LIMIT),
    { key: "show all uncounted", kind: "showAllUncounted" },
  ];
}

export function getReviewSections(
  summary: CountSummary,
  isExpanded: boolean,
): ListSection<ReviewEntry>[] {
  return [
    { title: "Uncounted", items: getUncountedEntries(summary, isExpanded) },
    {
      title: "Suggested reorder",
      items: summary.suggestions.map((suggestion) => ({
        key: suggestion.closetItem.catalogItemId,
        kind: "suggestion",
        suggestion,
      })),
    },
    {
      title: "Not on this closet's list",
      items: summary.counted
        .filter((row) => !row.closetItem)
        .map((row) => ({ key: row.catalogItem.id, kind: "added", row })),
    },
  ];
}
