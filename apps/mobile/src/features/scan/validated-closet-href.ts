import type { Href } from "expo-router";

import type { Closet } from "@/api/generated/model";

/** Closet Detail is marked validated when its route carries the closet's own QR code. */
export function getValidatedClosetHref({ id, qrCode }: Closet): Href {
  return { pathname: "/closets/[closetId]", params: { closetId: id, scannedCode: qrCode } };
}
