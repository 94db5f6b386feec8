import { z } from "zod";

const errorCodeSchema = z
  .enum([
    "invalid_input",
    "invalid_invitation_code",
    "invalid_credentials",
    "unauthorized",
    "forbidden",
    "not_found",
    "already_linked",
    "order_already_placed",
    "conflict",
    "payload_too_large",
    "too_many_attempts",
    "internal_error",
    "storefront_unavailable",
    "unavailable",
  ])
  .meta({ id: "ErrorCode" });

export type ErrorCode = z.output<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: "ErrorResponse" });

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_input: 400,
  invalid_invitation_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  already_linked: 409,
  order_already_placed: 409,
  conflict: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  internal_error: 500,
  storefront_unavailable: 503,
  unavailable: 503,
};

/** A refusal that is sent to the client. The app may show `message` to its user. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
