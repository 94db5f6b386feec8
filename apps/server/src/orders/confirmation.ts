export type LineDecision = "pending" | "accepted" | "rejected";

/** What the storefront decided about an order. Stored as JSON with the order. */
export interface Confirmation {
  /** ISO timestamp at which the storefront issued it, which is not the order of arrival. */
  issuedAt: string;
  version: number;
  /** Whether it corrects an earlier confirmation. Only a correction reopens a decided line. */
  isUpdate: boolean;
  storefrontOrderRef: string | null;
  comments: string[];
  /** Applies to the lines that `lines` omits; null leaves them unchanged. */
  defaultDecision: LineDecision | null;
  /** Keyed by line number, from 1. */
  lines: Record<number, { decision: LineDecision; comments: string[] }>;
}

interface ResolvedLine {
  lineNumber: number;
  decision: LineDecision;
  /** The confirmation that made the decision. */
  confirmation: Confirmation;
}

interface ConfirmedState {
  /** Null while no line is pending or accepted and some line is undecided. */
  status: "pending_approval" | "approved" | "rejected" | null;
  statusReason: string | null;
  storefrontOrderRef: string | null;
  rejectedLineNumbers: number[];
}

function compareByIssueOrder(first: Confirmation, second: Confirmation): number {
  return (
    Date.parse(first.issuedAt) - Date.parse(second.issuedAt) ||
    first.version - second.version ||
    Number(first.isUpdate) - Number(second.isUpdate)
  );
}

function resolveLine(history: Confirmation[], lineNumber: number): ResolvedLine | undefined {
  const entries = history.flatMap((confirmation) => {
    const decision = confirmation.lines[lineNumber]?.decision ?? confirmation.defaultDecision;
    return decision ? { lineNumber, decision, confirmation } : [];
  });
  return (
    entries.findLast(
      ({ confirmation, decision }) => decision !== "pending" || confirmation.isUpdate,
    ) ?? entries.at(-1)
  );
}

/** Returns the lines that have a decision, oldest decision first. */
function resolveLines(confirmations: Confirmation[], lineCount: number): ResolvedLine[] {
  const history = confirmations.toSorted(compareByIssueOrder);
  const lines = Array.from({ length: lineCount }, (_, index) => resolveLine(history, index + 1))
    .filter((line) => line !== undefined)
    .toSorted((first, second) => compareByIssueOrder(first.confirmation, second.confirmation));

  const approval = lines.findLast((line) => line.decision === "accepted")?.confirmation;
  if (!approval) return lines;
  // Accepting a line approves the order, which supersedes the pending lines of older confirmations.
  return lines.filter(
    ({ decision, confirmation }) =>
      decision !== "pending" ||
      confirmation === approval ||
      compareByIssueOrder(confirmation, approval) > 0,
  );
}

function resolveStatus(lines: ResolvedLine[], lineCount: number): ConfirmedState["status"] {
  if (lines.some((line) => line.decision === "pending")) return "pending_approval";
  if (lines.some((line) => line.decision === "accepted")) return "approved";
  return lines.length === lineCount ? "rejected" : null;
}

function resolveReason(lines: ResolvedLine[]): string | null {
  const newestConfirmation = lines.at(-1)?.confirmation;
  const comments = lines.flatMap(({ lineNumber, decision, confirmation }) => {
    // An older confirmation's own comments may describe a line that has since been accepted.
    const isCurrent = confirmation === newestConfirmation || decision !== "accepted";
    const lineComments = confirmation.lines[lineNumber]?.comments ?? [];
    return isCurrent ? [...confirmation.comments, ...lineComments] : lineComments;
  });
  return [...new Set(comments)].join("\n") || null;
}

/** Replays an order's confirmations in the order of issue, so a late one restores nothing. */
export function resolveConfirmations(
  confirmations: Confirmation[],
  lineCount: number,
): ConfirmedState {
  const lines = resolveLines(confirmations, lineCount);
  const references = lines.flatMap((line) => line.confirmation.storefrontOrderRef ?? []);
  const rejectedLines = lines.filter((line) => line.decision === "rejected");
  return {
    status: resolveStatus(lines, lineCount),
    statusReason: resolveReason(lines),
    storefrontOrderRef: references.at(-1) ?? null,
    rejectedLineNumbers: rejectedLines.map((line) => line.lineNumber),
  };
}
