import type { Route } from "@playwright/test";

import type { Phone } from "./phone";

/** `pathPattern` is matched against the path of each API request. Returns the undo function. */
async function interceptRequests(
  phone: Phone,
  pathPattern: RegExp,
  handleRoute: (route: Route) => Promise<void>,
) {
  const matchesUrl = (url: URL) => pathPattern.test(url.pathname);
  await phone.page.route(matchesUrl, handleRoute);
  return () => phone.page.unroute(matchesUrl, handleRoute);
}

/** Keeps the matching requests pending until the returned function is called. */
export async function delayRequests(phone: Phone, pathPattern: RegExp) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await interceptRequests(phone, pathPattern, (route) => promise.then(() => route.fallback()));
  return resolve;
}

/** Answers the matching requests with an API error until the returned function is called. */
export function rejectRequests(
  phone: Phone,
  pathPattern: RegExp,
  { status, ...json } = { status: 500, code: "internal_error", message: "Internal error" },
) {
  phone.console.allowResponseStatus(status);
  return interceptRequests(phone, pathPattern, (route) => route.fulfill({ status, json }));
}

export function resetConnections(phone: Phone, pathPattern: RegExp) {
  phone.console.allowMessage("Failed to load resource: net::ERR_CONNECTION_RESET");
  return interceptRequests(phone, pathPattern, (route) => route.abort("connectionreset"));
}

/** Fails every write to the phone's storage until the app restarts. */
export async function failStorageWrites(phone: Phone) {
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The storage is full", "QuotaExceededError");
    };
  });
}
