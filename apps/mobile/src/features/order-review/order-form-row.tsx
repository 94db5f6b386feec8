import type { OrderedItem } from "@/api/generated/model";
import { addToQuantity } from "@/domain/quantity-entry";
import { roundUpToPacks } from "@/domain/reorder-quantity";
import { getUnitName } from "@/domain/unit-of-measure";
import { formatDay } from "@/features/common/format-date";
import { formatNumber, formatPacks } from "@/features/common/format-number";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import { ORDER_STATUS_TEXTS } from "@/features/orders/order-text";
import { Chip } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { NumberField } from "@/ui/number-field";
import { SplitRow } from "@/ui/split-row";
import { Text } from "@/ui/text";

import type { OrderFormLine } from "./use-order-form";

function describeOpenOrder({ quantity, orderedAt, status }: OrderedItem, calendar: Calendar) {
  return joinDetails(
    `${formatNumber(quantity)} ordered ${formatDay(orderedAt, calendar)}`,
    ORDER_STATUS_TEXTS[status].label.toLowerCase(),
  );
}

interface OrderFormRowProps {
  line: OrderFormLine;
  openOrderedItem: OrderedItem | null;
  calendar: Calendar;
  onChange: (quantity: number | null) => void;
}

export function OrderFormRow({ line, openOrderedItem, calendar, onChange }: OrderFormRowProps) {
  const { catalogItem, quantity, typedQuantity, onHandQuantity } = line;
  const { id, description, packSize, unitOfMeasure } = catalogItem;

  function handleStep(direction: 1 | -1) {
    onChange(roundUpToPacks(addToQuantity(quantity, direction * packSize), packSize));
  }

  function roundTypedQuantity() {
    if (typedQuantity !== quantity) onChange(quantity);
  }

  return (
    <ListRow>
      <SplitRow
        trailing={
          <NumberField
            label={description}
            value={typedQuantity}
            onChange={onChange}
            onStep={handleStep}
            onBlur={roundTypedQuantity}
          />
        }
      >
        <Text color={quantity > 0 ? "text" : "textMuted"}>{description}</Text>
        <ItemCaption itemNumber={id} details={[getUnitName(unitOfMeasure)]} />
        <Text size="caption" color="textMuted">
          {joinDetails(
            quantity > 0 ? formatPacks(quantity, packSize) : "Not ordered",
            onHandQuantity !== null && `${formatNumber(onHandQuantity)} on hand`,
          )}
        </Text>
      </SplitRow>
      {openOrderedItem && (
        <Chip
          tone="warning"
          icon="clock"
          isBelowText
          label={describeOpenOrder(openOrderedItem, calendar)}
        />
      )}
    </ListRow>
  );
}
