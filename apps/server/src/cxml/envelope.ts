import { randomUUID } from "node:crypto";
import { STATUS_CODES } from "node:http";

import XmlBuilder from "fast-xml-builder";

export interface CxmlCredentials {
  supplierIdentity: string;
  sharedSecret: string;
}

interface Envelope {
  payloadId: string;
  createdAt: Date;
  dtd?: "cXML.dtd" | "Fulfill.dtd";
}

const CXML_VERSION = "1.2.071";
// XML 1.0 cannot represent these, not even as character references.
const NON_XML_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function replaceNonXmlCharacters(_name: string, value: unknown): string {
  return String(value).replace(NON_XML_CHARACTERS, " ");
}

const xmlBuilder = new XmlBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  tagValueProcessor: replaceNonXmlCharacters,
  attributeValueProcessor: replaceNonXmlCharacters,
});

/** cXML requires a numeric offset instead of `Z`. */
export function formatTimestamp(date: Date): string {
  return date.toISOString().replace(/\.\d+Z$/, "+00:00");
}

/** In `content`, a key that starts with `@` is an attribute and `#text` is the element's text. */
export function serializeDocument(envelope: Envelope, content: object): string {
  const { payloadId, createdAt, dtd = "cXML.dtd" } = envelope;
  const root = xmlBuilder.build({
    cXML: {
      "@version": CXML_VERSION,
      "@payloadID": payloadId,
      "@timestamp": formatTimestamp(createdAt),
      "@xml:lang": "en-US",
      ...content,
    },
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<!DOCTYPE cXML SYSTEM "http://xml.cxml.org/schemas/cXML/${CXML_VERSION}/${dtd}">`,
    root,
  ].join("\n");
}

export function buildText(text: string) {
  return { "@xml:lang": "en", "#text": text };
}

export function buildHeader(erpCustomerCode: string, credentials: CxmlCredentials) {
  return {
    From: { Credential: { "@domain": "NetworkID", Identity: erpCustomerCode } },
    To: { Credential: { "@domain": "NetworkID", Identity: credentials.supplierIdentity } },
    Sender: {
      Credential: {
        "@domain": "NetworkID",
        Identity: "Parline",
        SharedSecret: credentials.sharedSecret,
      },
      UserAgent: "Parline",
    },
  };
}

export function serializeResponse(statusCode: number, detail = ""): string {
  const status = { "@code": statusCode, "@text": STATUS_CODES[statusCode], "#text": detail };
  return serializeDocument(
    { payloadId: `${randomUUID()}@parline`, createdAt: new Date() },
    { Response: { Status: status } },
  );
}
