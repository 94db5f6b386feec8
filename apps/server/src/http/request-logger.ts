import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

import { serializeError } from "../logger.ts";

/** Logs one line per request. Headers and bodies carry credentials, so neither is serialized. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl, ip }: Request) => ({ method, url: originalUrl, ip }),
      res: ({ statusCode, locals }: Response) => ({ statusCode, userId: locals.user?.id }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
  });
}
