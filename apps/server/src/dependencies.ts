import type { Logger } from "pino";

import type { AccessTokenKey } from "./auth/access-tokens.ts";
import type { Database, PooledDatabase } from "./db/database.ts";
import type { Storefront } from "./orders/storefront.ts";

/** Constructed by an entry point and passed to every route handler. */
export interface AppDependencies {
  database: PooledDatabase;
  logger: Logger;
  accessTokenKey: AccessTokenKey;
  /** Express's "trust proxy" setting. */
  trustProxy: number | string;
  getCurrentTime: () => Date;
  /** Null when the supplier has not connected one. */
  storefront: Storefront | null;
  /** Authenticates the storefront's confirmations. Without it, all are refused. */
  storefrontSharedSecret: string | null;
  /** Runs inside the transaction that stores a new count, so both commit or neither does. */
  enqueueCountReport: (transaction: Database, sessionId: string) => Promise<void>;
}
