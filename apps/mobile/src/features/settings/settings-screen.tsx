import Constants from "expo-constants";
import { ScrollView, StyleSheet, View } from "react-native";

import { useOfflineDataStatus } from "@/data/downloads/hooks";
import { useWifiOnly } from "@/data/settings/hooks";
import { showStorageError } from "@/features/common/storage-error";
import { spacing } from "@/theme/tokens";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { SectionHeader } from "@/ui/section-header";
import { SwitchRow } from "@/ui/switch-row";
import { TabTitle } from "@/ui/tab-title";
import { Text } from "@/ui/text";

import { OfflineDataRow } from "./offline-data-row";
import { SignOutButton } from "./sign-out-button";
import { UserCard } from "./user-card";

export function SettingsScreen() {
  const { isWifiOnly, setWifiOnly } = useWifiOnly();
  const { closets, catalog } = useOfflineDataStatus();

  return (
    <Screen>
      <TabTitle title="Settings" />
      <ScrollView>
        <Section>
          <UserCard />
        </Section>
        <SectionHeader title="Uploads" />
        <SwitchRow
          label="Upload only on Wi-Fi"
          description="Counts and the catalog wait for Wi-Fi instead of using cellular data."
          isOn={isWifiOnly}
          onChange={(isOn) => void setWifiOnly(isOn).catch(showStorageError)}
        />
        <SectionHeader title="Offline data" />
        <OfflineDataRow title="Closets and their items" noun="closet" download={closets} />
        <OfflineDataRow title="Supplier catalog" noun="item" download={catalog} />
        <View style={styles.footer}>
          <SignOutButton />
          <Text size="caption" color="textMuted" align="center">
            Parline {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
