import { Linking } from "react-native";

import type { CameraStatus } from "@/services/scanner";
import { Button } from "@/ui/button";
import { Panel } from "@/ui/panel";
import { PanelTitle } from "@/ui/panel-title";

type InaccessibleStatus = Exclude<CameraStatus, "granted">;

const EXPLANATIONS: Record<InaccessibleStatus, { title: string; message: string }> = {
  undetermined: {
    title: "Scan with your camera",
    message: "Parline uses the camera to read closet QR codes and barcodes. It takes no photos.",
  },
  denied: {
    title: "Camera access is off",
    message: "Parline needs the camera to read closet QR codes and barcodes. It takes no photos.",
  },
  blocked: {
    title: "Camera access is off",
    message: "Parline needs the camera to read codes. Turn it on in your phone's settings.",
  },
  unavailable: {
    title: "No camera available",
    message: "The camera couldn't start. You can type the code printed on the label.",
  },
};

export interface ManualAction {
  label: string;
  onPress: () => void;
}

interface CameraAccessPanelProps {
  status: InaccessibleStatus;
  manualAction: ManualAction;
  onRequestPermission: () => Promise<void>;
  onTypeCode: () => void;
  /** Present after a camera error, which may be temporary. */
  onRetry?: () => void;
}

export function CameraAccessPanel({
  status,
  manualAction,
  onRequestPermission,
  onTypeCode,
  onRetry,
}: CameraAccessPanelProps) {
  const primaryActions = {
    undetermined: { label: "Continue", onPress: onRequestPermission },
    denied: { label: "Allow camera", onPress: onRequestPermission },
    blocked: { label: "Open settings", onPress: () => Linking.openSettings() },
    unavailable: { label: "Type the code", onPress: onTypeCode },
  };
  return (
    <Panel>
      <PanelTitle {...EXPLANATIONS[status]} />
      <Button {...primaryActions[status]} />
      <Button {...manualAction} variant="secondary" />
      {onRetry && (
        <Button label="Try the camera again" variant="text" size="small" onPress={onRetry} />
      )}
    </Panel>
  );
}
