export type HapticEffect = "key" | "success" | "error";

export interface Haptics {
  play(effect: HapticEffect): void;
}
