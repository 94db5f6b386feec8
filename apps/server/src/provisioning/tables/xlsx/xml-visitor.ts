import { decodeXML } from "entities/decode";
import { Parser } from "saxen";

import type { Part } from "./archive.ts";

export type Attributes = Record<string, string>;

interface XmlVisitor {
  /** The attribute values are not decoded. */
  onOpen?(name: string, getAttributes: () => Attributes): void;
  /** `text` is the content of an element that has no child elements. */
  onClose?(name: string, text: string): void;
}

/** Builds no tree, because a worksheet has millions of elements. Names lose their prefix. */
export async function visitElements(part: Part, visitor: XmlVisitor): Promise<void> {
  let text = "";
  const parser = new Parser()
    .on("openTag", (name, getAttributes) => {
      text = "";
      visitor.onOpen?.(removePrefix(name), getAttributes);
    })
    .on("text", (value) => (text += decodeXML(value)))
    .on("cdata", (value) => (text += value))
    .on("closeTag", (name) => visitor.onClose?.(removePrefix(name), text));

  const stream = await part.openStream();
  for await (const chunk of stream.setEncoding("utf8")) parser.write(chunk);
  parser.end();
}

/** Returns the decoded attributes of each `elementName` inside a `containerName`. */
export async function listAttributes(
  part: Part,
  containerName: string,
  elementName: string,
): Promise<Attributes[]> {
  const matches: Attributes[] = [];
  let isInContainer = false;
  await visitElements(part, {
    onOpen(name, getAttributes) {
      if (name === containerName) isInContainer = true;
      if (name === elementName && isInContainer) matches.push(decodeAttributes(getAttributes()));
    },
    onClose(name) {
      if (name === containerName) isInContainer = false;
    },
  });
  return matches;
}

function decodeAttributes(attributes: Attributes): Attributes {
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [removePrefix(name), decodeXML(value)]),
  );
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}
