import { router } from "expo-router";

import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { PageTitle } from "@/ui/page-title";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";

import { OrderList } from "./order-list";

export function ClosetOrdersScreen({ closet }: ClosetScreenProps) {
  return (
    <Screen>
      <ScreenHeader title="Orders" />
      <OrderList
        closetId={closet.id}
        header={
          <Section>
            <PageTitle title={closet.name} subtitle={closet.locationText} />
          </Section>
        }
      />
      <BottomBar>
        <Button
          label="Create order"
          onPress={() => router.navigate(`/closets/${closet.id}/new-order`)}
        />
      </BottomBar>
    </Screen>
  );
}
