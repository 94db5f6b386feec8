import { router } from "expo-router";
import { useState } from "react";

import type { ClosetItem } from "@/api/generated/model";
import type { ParRecommendation } from "@/domain/par-recommendation";
import { createItemMatcher } from "@/domain/text-search";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatParLevels } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { Chip } from "@/ui/chip";
import { EmptyState } from "@/ui/empty-state";
import { KeyboardArea } from "@/ui/keyboard-area";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { SearchInput } from "@/ui/search-input";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";
import { Text } from "@/ui/text";

import { formatRecommendation } from "./recommendation-text";
import { useParRecommendations } from "./use-par-recommendations";

function ParLevelsRow({
  item,
  recommendation,
}: {
  item: ClosetItem;
  recommendation?: ParRecommendation;
}) {
  const { id, description } = item.catalogItem;
  const suggestion = recommendation && formatRecommendation(recommendation);
  return (
    <ListRow
      accessibilityLabel={joinDetails(description, id, formatParLevels(item), suggestion)}
      hasChevron
      onPress={() => router.navigate(`/closets/${item.closetId}/items/${item.id}`)}
    >
      <Text>{description}</Text>
      <ItemCaption itemNumber={id} details={[formatParLevels(item)]} />
      {suggestion !== undefined && (
        <Chip label={suggestion} tone="accent" icon="idea" isBelowText />
      )}
    </ListRow>
  );
}

export function ParLevelsScreen({ closet, closetItems }: ClosetScreenProps) {
  const recommendations = useParRecommendations(closet, closetItems);
  const [query, setQuery] = useState("");
  const matchesQuery = createItemMatcher(query);
  const matches = closetItems.filter((item) => matchesQuery(item.catalogItem));

  return (
    <Screen>
      <ScreenHeader title="Edit par/max" />
      <Section>
        <SearchInput label="Search items" value={query} onChange={setQuery} />
      </Section>
      <KeyboardArea>
        <SectionedList
          sections={[
            {
              title: "Suggested changes",
              items: matches.filter(({ id }) => recommendations.has(id)),
            },
            { title: "Items", items: matches.filter(({ id }) => !recommendations.has(id)) },
          ]}
          getKey={(item) => item.id}
          renderRow={(item) => (
            <ParLevelsRow item={item} recommendation={recommendations.get(item.id)} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="No matching items"
              message="Try another name or item number."
            />
          }
        />
      </KeyboardArea>
    </Screen>
  );
}
