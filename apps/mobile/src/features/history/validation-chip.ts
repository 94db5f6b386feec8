import type { ChipProps } from "@/ui/chip";

export function getValidationChip(qrValidated: boolean): ChipProps {
  return qrValidated
    ? { label: "QR scanned", tone: "success", icon: "checkCircle" }
    : { label: "No QR scan", tone: "neutral" };
}
