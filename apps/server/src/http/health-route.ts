import { sql } from "drizzle-orm";
import { z } from "zod";

import { ApiError } from "./api-error.ts";
import { defineRoute } from "./route.ts";

export const healthRoute = defineRoute({
  operationId: "getHealth",
  summary: "Check that the server can query its database",
  method: "get",
  path: "/health",
  access: "public",
  responses: { 200: z.object({ healthy: z.boolean() }).meta({ id: "Health" }) },
  async handleRequest(_input, { database, logger }) {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      logger.error({ err: error }, "Health check query failed");
      throw new ApiError("unavailable", "The database is unavailable");
    }
    return { status: 200, body: { healthy: true } };
  },
});
