import type { ReactElement } from "react";

import { List, type ListProps } from "./list";
import { SectionHeader } from "./section-header";

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

type Entry<Item> = { kind: "header"; key: string } | { kind: "row"; key: string; item: Item };

interface SectionedListProps<Item> extends Omit<ListProps<Entry<Item>>, "data" | "renderItem"> {
  /** A section without items is omitted. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function SectionedList<Item>({
  sections,
  getKey,
  renderRow,
  ...props
}: SectionedListProps<Item>) {
  const entries = sections
    .filter((section) => section.items.length > 0)
    .flatMap(({ title, items }): Entry<Item>[] => [
      { kind: "header", key: title },
      ...items.map((item) => ({ kind: "row" as const, key: getKey(item), item })),
    ]);

  return (
    <List
      {...props}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === "header" ? <SectionHeader title={entry.key} /> : renderRow(entry.item)
      }
    />
  );
}
