import { ApiError, hasErrorStatus, NetworkError } from "@/api/errors";

/** Returns what to tell the user about a failed request. Exception text is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "Connection required";
  if (hasErrorStatus(error, 403)) return "Your role cannot do this";
  // The server words these for users.
  if (
    error instanceof ApiError &&
    (error.status < 500 || error.code === "storefront_unavailable")
  ) {
    return error.message;
  }
  return "Something went wrong. Try again in a moment.";
}
