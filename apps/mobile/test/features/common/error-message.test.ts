import { ApiError, NetworkError } from "@/api/errors";
import { getErrorMessage } from "@/features/common/error-message";

test("asks for a connection after a network error", () => {
  expect(getErrorMessage(new NetworkError("ECONNRESET"))).toBe("Connection required");
});

test("names the role after a 403, whatever the server's message", () => {
  expect(getErrorMessage(new ApiError(403, "forbidden", "Forbidden"))).toBe(
    "Your role cannot do this",
  );
});

test("passes on the server's message for a refused request", () => {
  const error = new ApiError(409, "already_linked", "This item is already in the closet");

  expect(getErrorMessage(error)).toBe("This item is already in the closet");
});

test.each([
  new ApiError(500, "internal_error", "Connection pool exhausted"),
  new TypeError("undefined is not a function"),
])("hides the text of %s", (error) => {
  expect(getErrorMessage(error)).toBe("Something went wrong. Try again in a moment.");
});
