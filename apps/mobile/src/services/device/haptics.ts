import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticEffect, Haptics } from "@/services/haptics";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  key: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch((error: unknown) => {
      console.warn(`Haptic effect "${effect}" failed`, error);
    });
  },
};
