import type { CatalogItem, Closet, OrderedItem } from "@/api/generated/model";
import { toCalendarDate } from "@/domain/calendar-date";
import { findOpenOrderedItem } from "@/domain/order-draft";
import { useClosetProgress } from "@/features/closets/use-closet-progress";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatDate, formatRelativeDate, formatTime } from "@/features/common/format-date";
import { OfflineBanner } from "@/features/common/offline-banner";
import { type Calendar, useCalendar } from "@/features/common/use-calendar";
import { EmptyState } from "@/ui/empty-state";
import { KeyboardScrollView } from "@/ui/keyboard-scroll-view";
import { List } from "@/ui/list";
import { Notice } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { Section } from "@/ui/section";

import { OrderFormFooter } from "./order-form-footer";
import { OrderFormRow } from "./order-form-row";
import type { OrderForm } from "./use-order-form";

function describeCountAge({ lastCountedAt }: Closet, calendar: Calendar): string {
  if (lastCountedAt === null) return "Never counted";
  const date = toCalendarDate(lastCountedAt, calendar.timeZone);
  if (date === calendar.today) return `From today's count, ${formatTime(lastCountedAt, calendar)}`;
  return `From the count on ${formatDate(date, calendar)}, ${formatRelativeDate(date, calendar)}`;
}

interface OrderFormListProps extends ClosetScreenProps {
  form: OrderForm;
  orderedItems: OrderedItem[];
  discontinuedItems: CatalogItem[];
}

export function OrderFormList({
  closet,
  closetItems,
  form,
  orderedItems,
  discontinuedItems,
}: OrderFormListProps) {
  const calendar = useCalendar();
  const { pendingSubmittedAt } = useClosetProgress(closet, calendar.today);

  return (
    <List
      data={form.lines}
      renderScrollComponent={KeyboardScrollView}
      keyExtractor={(line) => line.catalogItem.id}
      renderItem={({ item: line }) => (
        <OrderFormRow
          line={line}
          openOrderedItem={findOpenOrderedItem(orderedItems, line.catalogItem.id)}
          calendar={calendar}
          onChange={(quantity) => form.setQuantity(line, quantity)}
        />
      )}
      ListHeaderComponent={
        <Section>
          <PageTitle title={closet.name} subtitle={describeCountAge(closet, calendar)} />
          <OfflineBanner detail="Ordering needs a connection" />
          {pendingSubmittedAt !== null && (
            <Notice
              tone="warning"
              icon="upload"
              title="Your newest count hasn't uploaded"
              message="This order doesn't include it yet."
            />
          )}
        </Section>
      }
      ListEmptyComponent={
        closet.lastCountedAt === null ? (
          <EmptyState
            icon="closet"
            title="No count yet"
            message="Count this closet to get suggestions, or add items yourself."
          />
        ) : (
          <EmptyState
            icon="checkCircle"
            tone="success"
            title="Nothing to reorder"
            message="You can still add items yourself."
          />
        )
      }
      ListFooterComponent={
        <OrderFormFooter
          form={form}
          closetItems={closetItems}
          discontinuedItems={discontinuedItems}
        />
      }
    />
  );
}
