import type { Closet } from "@/api/generated/model";
import { type ClosetStatus, getScheduleStatus } from "@/domain/closet-status";
import { formatDate, formatDayOrToday, formatRelativeDate } from "@/features/common/format-date";
import { formatCount } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import type { ChipProps } from "@/ui/chip";

export const CLOSET_STATUS_CHIPS: Record<ClosetStatus, ChipProps | null> = {
  uploadFailed: { label: "Upload failed", tone: "danger", icon: "error" },
  pendingUpload: { label: "Pending upload", tone: "neutral", icon: "upload" },
  inProgress: { label: "In progress", tone: "info" },
  overdue: { label: "Overdue", tone: "danger" },
  due: { label: "Due", tone: "warning" },
  upcoming: null,
};

export function formatDueDate(closet: Closet, calendar: Calendar): string {
  const { nextDueDate } = closet;
  if (nextDueDate === calendar.today) return "Due today";

  const date = formatDate(nextDueDate, calendar);
  if (getScheduleStatus(closet, calendar.today) === "upcoming") return `Next count ${date}`;
  return joinDetails(`Due ${date}`, formatRelativeDate(nextDueDate, calendar));
}

export function getScheduleStats(closet: Closet, calendar: Calendar) {
  const { nextDueDate, countFrequencyDays, lastCountedAt } = closet;
  return [
    {
      label: "Next count",
      value: nextDueDate === calendar.today ? "Today" : formatDate(nextDueDate, calendar),
    },
    { label: "Frequency", value: formatCount(countFrequencyDays, "day") },
    {
      label: "Last count",
      value: lastCountedAt ? formatDayOrToday(lastCountedAt, calendar) : "Never",
    },
  ];
}
