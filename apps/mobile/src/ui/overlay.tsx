import type { ReactNode } from "react";
import { Modal } from "react-native";

interface OverlayProps {
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, system bars included, for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
