import type { OfflineDataStatus } from "@/data/downloads/hooks";
import { formatTimeOrDay } from "@/features/common/format-date";
import { formatCount, formatNumber } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { type Calendar, useCalendar } from "@/features/common/use-calendar";
import { Chip, type ChipProps } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";

type Download = OfflineDataStatus["catalog"];

function describeDownload(
  { status, downloadedCount, totalCount, updatedAt }: Download,
  noun: string,
  calendar: Calendar,
): { chip: ChipProps; detail: string } {
  const total = formatCount(totalCount, noun);
  const lastUpdate = updatedAt && `updated ${formatTimeOrDay(updatedAt, calendar)}`;
  switch (status) {
    case "ready":
      return {
        chip: { label: "Ready", tone: "success", icon: "check" },
        detail: joinDetails(total, lastUpdate),
      };
    case "downloading":
      return {
        chip: { label: "Downloading", tone: "info" },
        detail: `${formatNumber(downloadedCount)} of ${total}`,
      };
    case "incomplete":
      return {
        chip: { label: "Waiting", tone: "warning" },
        detail: joinDetails("Downloads when you're online", lastUpdate),
      };
    case "waitingForWifi":
      return {
        chip: { label: "Waiting", tone: "warning" },
        detail: joinDetails("Downloads on Wi-Fi", lastUpdate),
      };
    case "tooLarge":
      return {
        chip: { label: "Online only", tone: "neutral" },
        detail: "Too large to keep on a phone. Items in your closets still scan offline.",
      };
    case "storageFull":
      return {
        chip: { label: "No space", tone: "danger" },
        detail: "Free up space on this phone, then restart Parline.",
      };
  }
}

interface OfflineDataRowProps {
  title: string;
  noun: string;
  download: Download;
}

export function OfflineDataRow({ title, noun, download }: OfflineDataRowProps) {
  const { chip, detail } = describeDownload(download, noun, useCalendar());
  return (
    <ListRow
      accessibilityLabel={joinDetails(title, chip.label, detail)}
      trailing={<Chip {...chip} />}
    >
      <Text>{title}</Text>
      <Text size="caption" color="textMuted">
        {detail}
      </Text>
      {download.status === "downloading" && (
        <ProgressBar label={title} value={download.downloadedCount} max={download.totalCount} />
      )}
    </ListRow>
  );
}
