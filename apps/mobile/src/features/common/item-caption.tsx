import { Text } from "@/ui/text";

import { type Detail, joinDetails } from "./join-details";

interface ItemCaptionProps {
  itemNumber: string;
  details: Detail[];
  size?: "caption" | "label";
}

export function ItemCaption({ itemNumber, details, size = "caption" }: ItemCaptionProps) {
  return (
    <Text size={size} color="textMuted">
      <Text size={size} color="textMuted" font="mono">
        {itemNumber}
      </Text>
      {` · ${joinDetails(...details)}`}
    </Text>
  );
}
