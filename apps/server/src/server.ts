import { once } from "node:events";
import { createServer, type Server } from "node:http";

import type { Express } from "express";

import { createApp } from "./app.ts";
import { importAccessTokenKey } from "./auth/access-tokens.ts";
import { createIntegrations } from "./cxml/integrations.ts";
import { connectDatabase } from "./db/database.ts";
import type { AppDependencies } from "./dependencies.ts";
import { enqueueCountReport, startReportQueue } from "./erp/report-queue.ts";
import { startReportWorker } from "./erp/report-worker.ts";
import { createLogger } from "./logger.ts";
import type { ServerSettings } from "./settings.ts";

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;
/** Shorter than the app's 15 s request timeout. */
const QUERY_TIMEOUT_MS = 10_000;
/** Longer than the app's 15 s request timeout, so no client still waits for a request cut off. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Resolves once the server listens. SIGTERM or SIGINT stops it after the requests in progress. */
export async function startServer(
  settings: ServerSettings,
  createRequestListener: (dependencies: AppDependencies) => Express = createApp,
): Promise<void> {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = connectDatabase(settings.DATABASE_URL, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: (error) => logger.warn({ err: error }, "Database connection lost"),
  });
  const { storefront, erp } = createIntegrations(settings);
  const reportQueue = await startReportQueue(database, (error) => {
    logger.error({ err: error }, "Report queue failed");
  });
  if (erp) await startReportWorker(reportQueue, { database, erp, logger });
  else logger.info("ERP_URL is not set: count reports stay queued until it is");

  const server = createServer(
    createRequestListener({
      database,
      logger,
      accessTokenKey: await importAccessTokenKey(settings.JWT_SECRET),
      trustProxy: settings.TRUST_PROXY,
      getCurrentTime: () => new Date(),
      storefront,
      storefrontSharedSecret: settings.STOREFRONT_SHARED_SECRET ?? null,
      enqueueCountReport: (transaction, sessionId) =>
        enqueueCountReport(reportQueue, transaction, sessionId),
    }),
  );
  await once(server.listen(settings.PORT, settings.HOST), "listening");
  logger.info({ address: server.address() }, "Server listening");

  void Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]).then(async () => {
    await drainConnections(server);
    await reportQueue.stop();
    // A handler outlives its connection when the client disconnects, and still needs the database.
    await once(process, "beforeExit");
    await database.$client.end();
    logger.info("Server stopped");
  });
}

async function drainConnections(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
