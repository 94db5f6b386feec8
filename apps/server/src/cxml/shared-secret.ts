import { createHash, timingSafeEqual } from "node:crypto";

import type { XmlElement } from "@rgrove/parse-xml";

import { findElements } from "./xml-reader.js";

function hashSecret(secret: string): Buffer {
  return createHash("sha256").update(secret).digest();
}

/** Compares digests, so the duration reveals neither the secret's content nor its length. */
export function hasSharedSecret(root: XmlElement, expectedSecret: string): boolean {
  const expectedDigest = hashSecret(expectedSecret);
  return findElements(root, "Header/Sender/Credential/SharedSecret").some((element) =>
    timingSafeEqual(hashSecret(element.text.trim()), expectedDigest),
  );
}
