import type { ErrorCode } from "@/api/generated/model";

/** An error response from the Parline server. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No response arrived from the Parline server, which may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 408, 429];

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server refused the request and would refuse the same request again. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_ERROR_STATUSES.includes(error.status)
  );
}
