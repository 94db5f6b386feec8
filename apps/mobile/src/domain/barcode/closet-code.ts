import type { Closet } from "@/api/generated/model";

function normalizeClosetCode(code: string): string {
  return code.replace(/[\s-]/g, "").toUpperCase();
}

/** An exact `qrCode` wins. Otherwise case, spaces and hyphens are ignored, if one closet matches. */
export function findClosetByCode(closets: readonly Closet[], text: string): Closet | null {
  const exactMatch = closets.find((closet) => closet.qrCode === text);
  if (exactMatch) return exactMatch;

  const code = normalizeClosetCode(text);
  const [match, secondMatch] = closets.filter(
    (closet) => normalizeClosetCode(closet.qrCode) === code,
  );
  return match && !secondMatch ? match : null;
}
