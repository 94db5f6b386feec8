import { useReducedMotion } from "react-native-reanimated";

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: isMotionReduced ? "fade" : "default" } as const;
}
