import { router } from "expo-router";

import { useCountActions, useCountSession } from "@/data/counts/hooks";
import { useUploadStatus } from "@/data/uploads/hooks";
import {
  type CountSession,
  type CountSessionStatus,
  getCountedLineCount,
} from "@/domain/count-session";
import { formatTimeOrDay } from "@/features/common/format-date";
import { formatCount, formatProgress } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { showStorageError } from "@/features/common/storage-error";
import type { Calendar } from "@/features/common/use-calendar";
import { Button } from "@/ui/button";
import { Chip, type ChipProps } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

const STATUS_CHIPS: Partial<Record<CountSessionStatus, ChipProps>> = {
  queued: { label: "Queued", tone: "neutral", icon: "upload" },
  submitting: { label: "Uploading", tone: "info", icon: "upload" },
  submitted: { label: "Submitted", tone: "success", icon: "check" },
};

function describeSession({ lines, startedAt, submittedAt }: CountSession, calendar: Calendar) {
  const countedCount = getCountedLineCount(lines);
  if (submittedAt === null) {
    const startTime = formatTimeOrDay(startedAt, calendar);
    return joinDetails(`${formatCount(countedCount, "item")} counted`, `started ${startTime}`);
  }
  return joinDetails(
    formatProgress(countedCount, lines.length),
    formatTimeOrDay(submittedAt, calendar),
  );
}

interface SessionRowProps {
  sessionId: string;
  calendar: Calendar;
  onDelete: (draft: CountSession) => void;
}

export function SessionRow({ sessionId, calendar, onDelete }: SessionRowProps) {
  const session = useCountSession(sessionId);
  const uploadStatus = useUploadStatus();
  const { retryUpload } = useCountActions();
  if (!session) return null;

  const { closetName, status, errorMessage } = session;
  const isDraft = status === "draft";
  const canRetry = status === "failed" || (status === "queued" && uploadStatus === "retrying");
  const chip = canRetry ? undefined : STATUS_CHIPS[status];
  const description = describeSession(session, calendar);

  const deleteButton = (
    <IconButton
      icon="delete"
      label={`Delete draft of ${closetName}`}
      onPress={() => onDelete(session)}
    />
  );
  const retryButton = canRetry && (
    <Button
      label="Retry"
      accessibilityLabel={`Retry ${closetName}`}
      variant="secondary"
      size="small"
      onPress={() => retryUpload(sessionId).catch(showStorageError)}
    />
  );

  return (
    <ListRow
      accessibilityLabel={joinDetails(closetName, description, errorMessage, chip?.label)}
      trailing={chip && <Chip {...chip} />}
      action={isDraft ? deleteButton : retryButton}
      onPress={() =>
        router.navigate(isDraft ? `/counts/${sessionId}` : `/counts/${sessionId}/result`)
      }
    >
      <Text>{closetName}</Text>
      <Text size="caption" color="textMuted">
        {description}
      </Text>
      {errorMessage !== null && (
        <Text size="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}
