import type { Order, OrderStatus } from "@/api/generated/model";
import { formatCount } from "@/features/common/format-number";
import type { ChipProps } from "@/ui/chip";

type StatusText = Required<ChipProps> & { explanation: string };

export const ORDER_STATUS_TEXTS: Record<OrderStatus, StatusText> = {
  sent: {
    label: "Sent",
    tone: "info",
    icon: "order",
    explanation: "Your supplier has received this order.",
  },
  pending_approval: {
    label: "Pending approval",
    tone: "warning",
    icon: "clock",
    explanation: "This order is waiting for approval in your supplier's storefront.",
  },
  approved: {
    label: "Approved",
    tone: "success",
    icon: "check",
    explanation: "Your supplier has confirmed this order.",
  },
  rejected: {
    label: "Rejected",
    tone: "danger",
    icon: "close",
    explanation: "Nothing on this order will ship.",
  },
  failed: {
    label: "Failed",
    tone: "danger",
    icon: "error",
    explanation: "Nothing was ordered. You can submit it again.",
  },
};

const AWAITING_CONFIRMATION_TEXT: StatusText = {
  label: "Awaiting confirmation",
  tone: "neutral",
  icon: "clock",
  explanation:
    "Your supplier hasn't confirmed receiving this yet. Check with them before ordering again.",
};

export function describeOrderStatus({ status, acknowledgedAt, lines }: Order): StatusText {
  if (status === "sent" && acknowledgedAt === null) return AWAITING_CONFIRMATION_TEXT;

  const rejectedCount = lines.filter((line) => line.rejected).length;
  if (status === "approved" && rejectedCount > 0) {
    const explanation = `Your supplier has confirmed all but ${formatCount(rejectedCount, "item")}.`;
    return { ...ORDER_STATUS_TEXTS.approved, explanation };
  }
  return ORDER_STATUS_TEXTS[status];
}
