import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import {
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import type { Closet, ClosetItem } from "@/api/generated/model";
import { useUpdateParLevels } from "@/data/closets/hooks";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { formatPackaging } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { OfflineBanner } from "@/features/common/offline-banner";
import { RequestErrorNotice } from "@/features/common/request-error-notice";
import { StatusScreen } from "@/features/common/status-screen";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { KeyboardScrollView } from "@/ui/keyboard-scroll-view";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { navigateBack, ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { showToast } from "@/ui/toast";
import { useDiscardConfirmation } from "@/ui/use-discard-confirmation";

import { ItemHistory } from "./item-history";
import { ParLevelFields } from "./par-level-fields";
import { RemoveItemButton } from "./remove-item-button";
import { useParLevelsForm } from "./use-par-levels-form";

function ItemSettingsForm({ closet, item }: { closet: Closet; item: ClosetItem }) {
  const { catalogItem } = item;
  const form = useParLevelsForm(item);
  const updateParLevels = useUpdateParLevels();
  const { discardSheet, disableNavigationGuard } = useDiscardConfirmation(form.hasChanges);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const details = [formatPackaging(catalogItem), !catalogItem.active && "Discontinued"];

  function revealFieldError() {
    if (form.error) scrollViewRef.current?.scrollToEnd();
  }

  function leaveScreen() {
    disableNavigationGuard();
    navigateBack();
  }

  function handleSaved() {
    showToast({ icon: "check", message: "Par and max saved" });
    leaveScreen();
  }

  function handleSave() {
    const levels = form.validateLevels();
    if (!levels) return;
    updateParLevels.mutate(
      { id: item.id, closetId: closet.id, ...levels },
      { onSuccess: handleSaved },
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Item settings" />

      <KeyboardScrollView ref={scrollViewRef} onContentSizeChange={revealFieldError}>
        <Section>
          <PageTitle
            title={catalogItem.description}
            subtitle={<ItemCaption size="label" itemNumber={catalogItem.id} details={details} />}
          />
          <OfflineBanner detail="Changes need a connection" />
          <ItemHistory closet={closet} item={item} form={form} />
          <ParLevelFields form={form} />
          <RemoveItemButton item={item} onRemoved={leaveScreen} />
        </Section>
      </KeyboardScrollView>
      <KeyboardStickyView>
        <BottomBar>
          {updateParLevels.error && <RequestErrorNotice error={updateParLevels.error} />}
          <Button
            label="Save"
            disabled={!form.hasChanges}
            isBusy={updateParLevels.isPending}
            onPress={handleSave}
          />
        </BottomBar>
      </KeyboardStickyView>
      {discardSheet}
    </Screen>
  );
}

export function ItemSettingsScreen({ closet, closetItems }: ClosetScreenProps) {
  const { closetItemId } = useLocalSearchParams<{ closetItemId: string }>();
  const item = closetItems.find(({ id }) => id === closetItemId);

  if (item) return <ItemSettingsForm key={item.id} closet={closet} item={item} />;
  return (
    <StatusScreen title="Item settings">
      <EmptyState
        icon="package"
        title="Item removed"
        message={`This item is no longer in ${closet.name}.`}
      />
    </StatusScreen>
  );
}
