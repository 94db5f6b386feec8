import type { Command } from "commander";
import { z } from "zod";

import type { RunWithDatabase } from "../db/run-with-database.ts";
import { integrationSettingsSchema, readSettings } from "../settings.ts";
import { listUnacknowledgedOrders, resendOrder } from "./send-order.ts";

export function registerOrderCommands(program: Command, runWithDatabase: RunWithDatabase): void {
  const ordersCommand = program
    .command("orders")
    .description("resolve orders that the storefront did not acknowledge");

  ordersCommand
    .command("unacknowledged")
    .description("list them, oldest first: id, time placed, customer code, closet")
    .action(async () => {
      const orders = await runWithDatabase(listUnacknowledgedOrders);
      if (orders.length === 0) console.log("No unacknowledged orders.");
      for (const { id, createdAt, erpCustomerCode, closetName } of orders) {
        console.log([id, createdAt.toISOString(), erpCustomerCode, closetName].join("\t"));
      }
    });

  ordersCommand
    .command("resend")
    .description("send one again with its original payloadID; check first that it never arrived")
    .argument("<id>", "the order's id")
    .action(async (id: string) => {
      if (!z.uuid().safeParse(id).success) throw new Error(`id must be a UUID, received "${id}"`);
      // Loaded on demand, so that other commands start faster.
      const { createIntegrations } = await import("../cxml/integrations.ts");
      const { storefront } = createIntegrations(readSettings(integrationSettingsSchema));
      if (!storefront) throw new Error("STOREFRONT_URL is required to resend an order");

      await runWithDatabase((database) =>
        resendOrder({ database, storefront, getCurrentTime: () => new Date() }, id),
      );
      console.log(`The storefront acknowledged order ${id}.`);
    });
}
