import { StringDecoder } from "node:string_decoder";

import { decodeXML } from "entities/decode";
import { Parser } from "saxen";

const CHUNK_BYTES = 32 * 1024;

export type Attributes = Record<string, string>;

interface XmlVisitor {
  /** The attribute values are not decoded. */
  onOpen?(name: string, getAttributes: () => Attributes): void;
  /** `text` is the content of an element that has no child elements. */
  onClose?(name: string, text: string): void;
}

/** Builds no tree, because a worksheet has millions of elements. Names lose their prefix. */
export function visitElements(xml: Uint8Array, visitor: XmlVisitor): void {
  if (xml.length === 0) return;

  let text = "";
  const parser = new Parser()
    .on("openTag", (name, getAttributes) => {
      text = "";
      visitor.onOpen?.(removePrefix(name), getAttributes);
    })
    .on("text", (value) => (text += decodeXML(value)))
    .on("cdata", (value) => (text += value))
    .on("closeTag", (name) => visitor.onClose?.(removePrefix(name), text));

  const decoder = new StringDecoder();
  for (let start = 0; start < xml.length; start += CHUNK_BYTES) {
    parser.write(decoder.write(xml.subarray(start, start + CHUNK_BYTES)));
  }
  parser.end();
}

/** Returns the decoded attributes of each `elementName` inside a `containerName`. */
export function listAttributes(
  xml: Uint8Array,
  containerName: string,
  elementName: string,
): Attributes[] {
  const matches: Attributes[] = [];
  let isInContainer = false;
  visitElements(xml, {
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
