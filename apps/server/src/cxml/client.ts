import axios from "axios";
import { z } from "zod";

import type { CxmlCredentials } from "./envelope.ts";
import {
  getElement,
  getOwnText,
  InvalidDocumentError,
  parseAttributes,
  parseDocument,
} from "./xml-reader.ts";

export interface CxmlEndpoint extends CxmlCredentials {
  url: string;
  timeoutMs?: number;
}

export interface CxmlReply {
  httpStatus: number;
  hasBody: boolean;
  /** Null when the body is not a cXML Response. */
  status: { code: number; message: string } | null;
}

/** Replaces an AxiosError, which carries the request body and with it the shared secret. */
export class NetworkError extends Error {
  constructor(readonly code: string) {
    super(`Network error: ${code}`);
  }
}

// Below the app's 15 s request timeout, so that the admin who placed an order gets its status.
const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 1_000_000;

const statusAttributesSchema = z.object({
  code: z.coerce.number().int(),
  text: z.string().default(""),
});

function parseStatus(body: Buffer, contentType: string, sharedSecret: string): CxmlReply["status"] {
  try {
    const element = getElement(parseDocument(body, contentType), "Response/Status");
    const { code, text } = parseAttributes(element, statusAttributesSchema);
    // The message is logged and shown to admins, and a receiver's error can quote the request.
    return { code, message: (getOwnText(element) || text).replaceAll(sharedSecret, "[redacted]") };
  } catch (error) {
    if (error instanceof InvalidDocumentError) return null;
    throw error;
  }
}

/** Resolves whatever the HTTP status, and rejects with a NetworkError when no reply arrives. */
export async function postDocument(
  { url, sharedSecret, timeoutMs = DEFAULT_TIMEOUT_MS }: CxmlEndpoint,
  document: string,
): Promise<CxmlReply> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await axios.post<Buffer>(url, document, {
      // A reused connection can be reset by the peer's idle timeout, leaving the result unknown.
      headers: { "Content-Type": "text/xml; charset=UTF-8", Accept: "*/*", Connection: "close" },
      responseType: "arraybuffer",
      maxContentLength: MAX_REPLY_BYTES,
      // A redirect would send the shared secret to another address.
      maxRedirects: 0,
      validateStatus: null,
      signal: timeoutSignal,
    });
    return {
      httpStatus: response.status,
      hasBody: response.data.length > 0,
      status: parseStatus(response.data, String(response.headers["content-type"]), sharedSecret),
    };
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw new NetworkError(timeoutSignal.aborted ? "ETIMEDOUT" : (error.code ?? error.message));
  }
}

export function isSuccessCode(statusCode: number): boolean {
  return statusCode >= 200 && statusCode < 300;
}

export function describeReply({ httpStatus, status }: CxmlReply): string {
  return status
    ? `cXML status ${status.code}: ${status.message}`
    : `HTTP status ${httpStatus} without a cXML Response`;
}
