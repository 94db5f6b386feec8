export type LineDecision = "pending" | "accepted" | "rejected";

/** What the storefront decided about an order. Stored as JSON with the order. */
export interface Confirmation {
  /** ISO timestamp at which the storefront issued it, which is not the order of arrival. */
  issuedAt: string;
  version: number;
  /** Whether it corrects an earlier confirmation. Only a correction reopens a decided line. */
  isUpdate: boolean;
  storefrontOrderRef: string | null;
  comment: string | null;
  /** Applies to the lines that `lineDecisions` omits; null leaves them unchanged. */
  defaultDecision: LineDecision | null;
  /** Keyed by line number, from 1. */
  lineDecisions: Record<number, LineDecision>;
}

interface ConfirmedState {
  /** Null while no line is pending or accepted and some line is undecided. */
  status: "pending_approval" | "approved" | "rejected" | null;
  statusReason: string | null;
  storefrontOrderRef: string | null;
  rejectedLineNumbers: number[];
}

function compareByIssueOrder(first: Confirmation, second: Confirmation): number {
  return Date.parse(first.issuedAt) - Date.parse(second.issuedAt) || first.version - second.version;
}

function getLineDecision(confirmation: Confirmation, lineNumber: number): LineDecision | null {
  return confirmation.lineDecisions[lineNumber] ?? confirmation.defaultDecision;
}

/** Returns the decision that holds for a line, with the confirmation that made it. */
function resolveLine(history: Confirmation[], lineNumber: number) {
  const entries = history
    .map((confirmation) => ({ confirmation, decision: getLineDecision(confirmation, lineNumber) }))
    .filter(({ decision }) => decision !== null);
  return (
    entries.findLast(
      ({ confirmation, decision }) => decision !== "pending" || confirmation.isUpdate,
    ) ?? entries.at(-1)
  );
}

function resolveStatus(decisions: (LineDecision | null)[]): ConfirmedState["status"] {
  if (decisions.includes("pending")) return "pending_approval";
  if (decisions.includes("accepted")) return "approved";
  return decisions.every((decision) => decision === "rejected") ? "rejected" : null;
}

/** Replays an order's confirmations in the order of issue, so a late one restores nothing. */
export function resolveConfirmations(
  confirmations: Confirmation[],
  lineCount: number,
): ConfirmedState {
  const history = confirmations.toSorted(compareByIssueOrder);
  const lineNumbers = Array.from({ length: lineCount }, (_, index) => index + 1);
  const lines = lineNumbers.map((lineNumber) => resolveLine(history, lineNumber));
  const decisions = lines.map((line) => line?.decision ?? null);
  const effectiveConfirmations = history.filter((confirmation) =>
    lines.some((line) => line?.confirmation === confirmation),
  );
  const comments = effectiveConfirmations.flatMap(({ comment }) => comment ?? []);
  const references = effectiveConfirmations.flatMap(
    ({ storefrontOrderRef }) => storefrontOrderRef ?? [],
  );
  return {
    status: resolveStatus(decisions),
    statusReason: comments.join("\n") || null,
    storefrontOrderRef: references.at(-1) ?? null,
    rejectedLineNumbers: lineNumbers.filter((_, index) => decisions[index] === "rejected"),
  };
}
