import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import express, { type Express } from "express";

import type { CxmlEndpoint } from "../../src/cxml/client.ts";
import type { StorefrontOrder } from "../../src/orders/storefront.ts";
import { createFakeErp } from "./fake-erp.ts";
import { createFakeStorefront } from "./fake-storefront.ts";
import { renderPage } from "./page.ts";

const require = createRequire(import.meta.url);
const ASSET_FILES = {
  "/page.css": fileURLToPath(new URL("page.css", import.meta.url)),
  "/inter-400.ttf": require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  "/inter-500.ttf": require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
};

/** Takes orders at /storefront and count reports at /erp, and shows both at /. */
export function createFakeSupplier(
  confirmationEndpoint: CxmlEndpoint,
  pendingOrders: StorefrontOrder[] = [],
): Express {
  const storefront = createFakeStorefront(confirmationEndpoint, pendingOrders);
  const erp = createFakeErp(confirmationEndpoint.sharedSecret);

  const app = express();
  app.use(storefront.router, erp.router);
  app.get("/", (_request, response) => {
    response.send(renderPage(storefront.listOrders(), erp.listReports()));
  });
  for (const [path, file] of Object.entries(ASSET_FILES)) {
    app.get(path, (_request, response) => response.sendFile(file, { dotfiles: "allow" }));
  }
  return app;
}
