import { router } from "expo-router";
import { Keyboard } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import type { OrderedItem } from "@/api/generated/model";
import { useUnresolvedOrder } from "@/data/orders/hooks";
import type { OrderDraft } from "@/domain/order-draft";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { RequestErrorNotice } from "@/features/common/request-error-notice";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { useDiscardConfirmation } from "@/ui/use-discard-confirmation";

import { LockedOrder, type LockPhase } from "./locked-order";
import { OrderFormList } from "./order-form-list";
import { OrderTotals } from "./order-totals";
import { useOrderForm } from "./use-order-form";
import { useOrderSubmission } from "./use-order-submission";

interface OrderEditorProps extends ClosetScreenProps {
  draft: OrderDraft;
  orderedItems: OrderedItem[];
  purchaseOrderNumber?: string | null;
}

export function OrderEditor({
  closet,
  closetItems,
  draft,
  orderedItems,
  purchaseOrderNumber,
}: OrderEditorProps) {
  const form = useOrderForm(draft.lines, purchaseOrderNumber ?? "");
  const unresolvedOrder = useUnresolvedOrder(closet.id);
  const { discardSheet, disableNavigationGuard } = useDiscardConfirmation(
    form.hasChanges && !unresolvedOrder,
  );
  const {
    error,
    orderAwaitingCheck,
    repeatOrder,
    isSending,
    submitOrder,
    sendOrder,
    cancelRepeatOrder,
  } = useOrderSubmission(closet, (order) => {
    disableNavigationGuard();
    router.replace(`/orders/${order.id}`);
  });
  const lockedOrder = unresolvedOrder ?? orderAwaitingCheck;

  function getLockPhase(): LockPhase {
    if (orderAwaitingCheck) return "checking";
    return isSending ? "sending" : "resultUnknown";
  }

  function handleSubmit() {
    Keyboard.dismiss();
    return submitOrder({
      closetId: closet.id,
      sessionId: draft.sessionId,
      purchaseOrderNumber: form.purchaseOrderNumber.trim() || null,
      lines: form.orderedLines.map(({ catalogItem, quantity }) => ({ catalogItem, quantity })),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Review order" />
      {lockedOrder ? (
        <LockedOrder
          closetName={closet.name}
          order={lockedOrder}
          phase={getLockPhase()}
          error={error}
          onRetry={() => sendOrder(lockedOrder)}
        />
      ) : (
        <>
          <OrderFormList
            closet={closet}
            closetItems={closetItems}
            form={form}
            orderedItems={orderedItems}
            discontinuedItems={draft.discontinuedItems}
          />
          <KeyboardStickyView>
            <BottomBar>
              {error && <RequestErrorNotice error={error} />}
              <OrderTotals lines={form.orderedLines} />
              <Button
                label="Submit order"
                disabled={form.orderedLines.length === 0}
                isBusy={isSending}
                onPress={handleSubmit}
              />
            </BottomBar>
          </KeyboardStickyView>
        </>
      )}
      {repeatOrder && (
        <ConfirmationSheet
          title={repeatOrder.title}
          message={repeatOrder.message}
          confirmLabel="Order again"
          cancelLabel="Go back"
          onConfirm={() => sendOrder(repeatOrder.input)}
          onCancel={cancelRepeatOrder}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
