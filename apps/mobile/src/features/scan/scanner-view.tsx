import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Scan } from "@/domain/barcode/barcode-format";
import { useServices } from "@/services/services";
import { useColors } from "@/theme/colors";
import { spacing, touchTargets } from "@/theme/tokens";
import { HeaderTitle } from "@/ui/header-title";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { KeyboardArea } from "@/ui/keyboard-area";

import { AimingGuide } from "./aiming-guide";
import { CameraAccessPanel, type ManualAction } from "./camera-access-panel";
import { getAimingFrame, SCAN_TARGETS, type ScanTarget } from "./scan-targets";
import { TypedCodePanel } from "./typed-code-panel";
import { useCameraAccess } from "./use-camera-access";
import { useIsForeground } from "./use-is-foreground";

interface ScannerViewProps {
  target: ScanTarget;
  /** Called for a code that the camera reads or the user types. */
  onScan: (scan: Scan) => void;
  onClose: () => void;
  /** The way to continue without a camera. */
  manualAction: ManualAction;
  previousScanText?: string;
  /** Held by the caller, so that the torch can stay on from one scan to the next. */
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  /** The outcome of the last scan. */
  resultPanel: ReactNode;
}

export function ScannerView({
  target,
  onScan,
  onClose,
  manualAction,
  previousScanText,
  isTorchOn,
  onTorchChange,
  resultPanel,
}: ScannerViewProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const aimingFrame = getAimingFrame(target, useWindowDimensions());
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { Viewfinder } = useServices().scanner;
  const camera = useCameraAccess();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [typedCode, setTypedCode] = useState("");
  const { title, hint, codeLabel } = SCAN_TARGETS[target];
  const status = hasCameraError ? "unavailable" : camera.status;
  const isGranted = status === "granted";

  function handleTypedCode(text: string) {
    setTypedCode(text);
    setIsTyping(false);
    onScan({ text, format: "unknown" });
  }

  function renderPanel() {
    if (isTyping) {
      return (
        <TypedCodePanel
          label={codeLabel}
          initialCode={typedCode}
          onSubmit={handleTypedCode}
          onCancel={() => setIsTyping(false)}
        />
      );
    }
    if (resultPanel || status === "granted") return resultPanel;
    return (
      <CameraAccessPanel
        status={status}
        manualAction={manualAction}
        onRequestPermission={camera.requestPermission}
        onRetry={hasCameraError ? () => setHasCameraError(false) : undefined}
        onTypeCode={() => setIsTyping(true)}
      />
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.camera }]}>
      <StatusBar style="light" />
      {isGranted && (
        <View style={StyleSheet.absoluteFill}>
          <Viewfinder
            isActive={isFocused && isForeground && !isTyping}
            isTorchOn={isTorchOn}
            aimingFrame={aimingFrame}
            previousScanText={previousScanText}
            onScan={onScan}
            onError={() => setHasCameraError(true)}
          />
          <AimingGuide frame={aimingFrame} hint={hint} />
        </View>
      )}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="close" label="Close scanner" color="onCamera" onPress={onClose} />
        <HeaderTitle title={title} color="onCamera" />
        <IconButton
          icon="keyboard"
          label="Type a code"
          color="onCamera"
          onPress={() => setIsTyping(true)}
        />
        {isGranted && camera.hasTorch && (
          <IconButton
            icon="torch"
            label={isTorchOn ? "Turn light off" : "Turn light on"}
            color={isTorchOn ? "onAccent" : "onCamera"}
            background={isTorchOn ? "accent" : "transparent"}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        )}
      </View>
      <KeyboardArea>
        <View style={styles.spacer}>
          {!isGranted && (
            <Icon
              name={status === "undetermined" ? "camera" : "cameraOff"}
              size={32}
              color="onCamera"
            />
          )}
        </View>
        {renderPanel()}
      </KeyboardArea>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  spacer: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
});
