import { timingSafeEqual } from "node:crypto";

import type { XmlElement } from "@rgrove/parse-xml";

import { hashSecret } from "../auth/secrets.ts";
import { findElements, getOwnText } from "./xml-reader.ts";

/** Compares digests, so the duration reveals neither the secret's content nor its length. */
export function hasSharedSecret(root: XmlElement, expectedSecret: string): boolean {
  const expectedDigest = Buffer.from(hashSecret(expectedSecret));
  return findElements(root, "Header/Sender/Credential/SharedSecret").some((element) =>
    timingSafeEqual(Buffer.from(hashSecret(getOwnText(element))), expectedDigest),
  );
}
