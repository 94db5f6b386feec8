import type { z } from "zod";

import type { integrationSettingsSchema } from "../settings.ts";
import type { CxmlEndpoint } from "./client.ts";
import { createCxmlErp } from "./cxml-erp.ts";
import { createCxmlStorefront } from "./cxml-storefront.ts";

/** Each is null when its URL is not set. */
export function createIntegrations(settings: z.output<typeof integrationSettingsSchema>) {
  function buildEndpoint(url?: string, sharedSecret?: string): CxmlEndpoint | null {
    if (!url || !sharedSecret) return null;
    return { url, sharedSecret, supplierIdentity: settings.SUPPLIER_IDENTITY };
  }

  const storefrontEndpoint = buildEndpoint(
    settings.STOREFRONT_URL,
    settings.STOREFRONT_SHARED_SECRET,
  );
  const erpEndpoint = buildEndpoint(settings.ERP_URL, settings.ERP_SHARED_SECRET);
  return {
    storefront: storefrontEndpoint && createCxmlStorefront(storefrontEndpoint),
    erp: erpEndpoint && createCxmlErp(erpEndpoint),
  };
}
