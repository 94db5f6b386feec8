import { useState } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";

import type { CatalogItem } from "@/api/generated/model";
import { useCatalogSearch } from "@/data/catalog/hooks";
import { OfflineBanner } from "@/features/common/offline-banner";
import { QueryFallback } from "@/features/common/query-fallback";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { KeyboardArea } from "@/ui/keyboard-area";
import { List } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { SearchInput } from "@/ui/search-input";
import { Section } from "@/ui/section";
import { SectionHeader } from "@/ui/section-header";

import { CatalogItemRow } from "./catalog-item-row";
import { CatalogScanner } from "./catalog-scanner";

const SEARCH_DELAY_MS = 100;

interface CatalogPickerProps {
  title: string;
  initialQuery?: string;
  /** Returns why an item cannot be selected, or `null` if it can. */
  getUnavailableReason?: (item: CatalogItem) => string | null;
  /** `scanText` is `null` for an item that was found by text. */
  onSelect: (item: CatalogItem, scanText: string | null) => void;
  onClose: () => void;
}

/** A full screen that finds a catalog item by text or by barcode. */
export function CatalogPicker({
  title,
  initialQuery = "",
  getUnavailableReason,
  onSelect,
  onClose,
}: CatalogPickerProps) {
  const [query, setQuery] = useState(initialQuery);
  const [mode, setMode] = useState<"searching" | "scanning" | "scanned">("searching");
  const [debouncedQuery] = useDebounce(query.trim(), SEARCH_DELAY_MS, { leading: true });
  const searchQuery = useCatalogSearch(debouncedQuery);

  function handleRowSelect(item: CatalogItem) {
    Keyboard.dismiss();
    onSelect(item, null);
  }

  function handleScannedItem(item: CatalogItem, scanText: string) {
    setMode("scanned");
    // The item's row says why it cannot be selected.
    if (getUnavailableReason?.(item)) setQuery(item.id);
    else onSelect(item, scanText);
  }

  function renderEmptyState() {
    if (debouncedQuery === "") {
      return (
        <EmptyState
          icon="search"
          title="Search your supplier's catalog"
          message="Type a name or an item number, or scan a barcode."
        />
      );
    }
    if (!searchQuery.data) return <QueryFallback query={searchQuery} subject="the catalog" />;
    return (
      <EmptyState
        icon="package"
        title="No matching items"
        message="Check the spelling, or try fewer words."
      />
    );
  }

  if (mode === "scanning") {
    return <CatalogScanner onFound={handleScannedItem} onClose={() => setMode("searching")} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={title}
        onBack={onClose}
        trailing={
          <IconButton
            icon="barcode"
            label="Scan barcode"
            background="surface"
            onPress={() => setMode("scanning")}
          />
        }
      />
      <Section>
        <SearchInput
          label="Search catalog"
          value={query}
          onChange={setQuery}
          autoFocus={mode === "searching"}
        />
        <OfflineBanner detail="Searching the saved catalog" />
      </Section>
      <KeyboardArea>
        <List
          data={searchQuery.data?.items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <CatalogItemRow
              item={item}
              unavailableReason={getUnavailableReason?.(item) ?? null}
              onSelect={() => handleRowSelect(item)}
            />
          )}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={
            searchQuery.data?.hasMore ? (
              <SectionHeader title="More items match. Add a word to narrow the search." />
            ) : null
          }
        />
      </KeyboardArea>
    </Screen>
  );
}
