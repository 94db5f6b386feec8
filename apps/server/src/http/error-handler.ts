import type { ErrorRequestHandler } from "express";

import { isDatabaseUnavailable, unwrapQueryError } from "../db/errors.ts";
import { ApiError, STATUS_BY_ERROR_CODE } from "./api-error.ts";

export function rejectUnknownRoute(): never {
  throw new ApiError("not_found", "No such route");
}

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { code, message, headers } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  // pino-http adds `response.err` to the request's log line.
  if (status >= 500) response.err = unwrapQueryError(error);
  response.status(status).set(headers).json({ code, message });
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isRequestError(error)) return convertRequestError(error);
  if (isDatabaseUnavailable(error)) {
    return new ApiError("unavailable", "The service is temporarily unavailable. Try again.");
  }
  return new ApiError("internal_error", "Something went wrong on the server. Try again.");
}

/** Express and its body parsers report an unreadable request as an error with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    "status" in error &&
    typeof error.status === "number" &&
    error.status < 500
  );
}

function convertRequestError(error: Error & { status: number }): ApiError {
  if (error.status === 413) return new ApiError("payload_too_large", "body: Must not exceed 1 MB");
  // The message of JSON.parse quotes the body, which may hold a password.
  if (error instanceof SyntaxError)
    return new ApiError("invalid_input", "body: Must be a valid JSON object");
  return new ApiError("invalid_input", error.message);
}
