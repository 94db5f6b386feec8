import { parseXml, XmlElement, XmlError, XmlText } from "@rgrove/parse-xml";
import { decodeBuffer } from "encoding-sniffer";
import type { z } from "zod";

import { ApiError } from "../http/api-error.ts";

/** Its message is safe to log and to return: it never quotes a credential. */
export class InvalidDocumentError extends ApiError {
  constructor(message: string) {
    super("invalid_input", message);
  }
}

const CHARSET_PARAMETER = /;\s*charset="?([\w-]+)/i;

/**
 * Returns the root element. The parser skips a DOCTYPE without reading it, so it loads no DTD and
 * treats a reference to a declared entity as an error.
 */
export function parseDocument(bytes: Buffer, contentType = ""): XmlElement {
  try {
    const text = decodeBuffer(bytes, {
      defaultEncoding: "utf-8",
      transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    });
    const { root } = parseXml(text);
    if (root?.name === "cXML") return root;
  } catch (error) {
    // The parser's message quotes the document, which holds the shared secret.
    const position =
      error instanceof XmlError ? ` at line ${error.line}, column ${error.column}` : "";
    throw new InvalidDocumentError(`Malformed XML or unsupported entity${position}`);
  }
  throw new InvalidDocumentError("The root element must be cXML");
}

/** `path` holds child element names, separated by slashes. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split("/")) {
    elements = elements
      .flatMap((element) => element.children)
      .filter((child) => child instanceof XmlElement)
      .filter((child) => child.name === name);
  }
  return elements;
}

export function getElement(parent: XmlElement, path: string): XmlElement {
  const [element] = findElements(parent, path);
  if (!element) throw new InvalidDocumentError(`${parent.name}/${path} is required`);
  return element;
}

/** Omits child elements. `element.text` recurses into them, so deep nesting overflows the stack. */
export function getOwnText(element: XmlElement): string {
  return element.children
    .filter((child) => child instanceof XmlText)
    .map((child) => child.text)
    .join("")
    .trim();
}

export function parseAttributes<Attributes>(
  element: XmlElement,
  schema: z.ZodType<Attributes>,
): Attributes {
  const result = schema.safeParse(element.attributes);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    (issue) => `${element.name}/@${issue.path.join(".")}: ${issue.message}`,
  );
  throw new InvalidDocumentError(messages.join("; "));
}
