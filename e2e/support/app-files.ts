import path from "node:path";

import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "./paths";

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile/dev/dist");

/**
 * Loads the app's own files from disk, so that it starts offline as an installed app does. Only
 * its API requests reach the network.
 */
export async function serveAppFiles(page: Page, serverUrl: string): Promise<void> {
  await page.route("**", (route, request) => {
    const { origin, pathname } = new URL(request.url());
    // An export with another API address must not write to a running development server.
    if (origin !== serverUrl) return route.abort("blockedbyclient");
    if (request.resourceType() === "xhr") return route.continue();

    const file = request.isNavigationRequest() ? "index.html" : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(EXPORT_DIRECTORY, file) });
  });
}
