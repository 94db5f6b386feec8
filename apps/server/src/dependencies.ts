import type { Logger } from "pino";

import type { AccessTokenKey } from "./auth/access-tokens.ts";
import type { Database, PooledDatabase } from "./db/database.ts";

/** Constructed by an entry point and passed to every route handler. */
export interface AppDependencies {
  database: PooledDatabase;
  logger: Logger;
  accessTokenKey: AccessTokenKey;
  /** Express's "trust proxy" setting. */
  trustProxy: number | string;
  getCurrentTime: () => Date;
  /** Runs inside the transaction that stores a new count, so both commit or neither does. */
  enqueueCountReport: (transaction: Database, sessionId: string) => Promise<void>;
}
