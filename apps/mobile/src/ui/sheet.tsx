import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/theme/colors";
import { touchTargets } from "@/theme/tokens";

import { KeyboardArea } from "./keyboard-area";
import { Overlay } from "./overlay";
import { Panel } from "./panel";
import { PanelTitle } from "./panel-title";

interface SheetProps {
  title: string;
  message: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, message, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
        <KeyboardArea>
          <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
          <Panel>
            <PanelTitle title={title} message={message} />
            {children}
          </Panel>
        </KeyboardArea>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: touchTargets.minimum },
});
