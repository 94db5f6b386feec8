import express, { type RequestHandler, Router } from "express";
import { z } from "zod";

import { requireAccess } from "../auth/require-access.ts";
import type { AppDependencies } from "../dependencies.ts";
import { MAX_REQUEST_BODY_BYTES } from "../limits.ts";
import { ApiError } from "./api-error.ts";
import type { Route } from "./route.ts";

const MAX_REPORTED_ISSUE_COUNT = 3;

const parseJsonBody = express.json({ limit: MAX_REQUEST_BODY_BYTES });
// cXML senders disagree on the Content-Type, and a document declares its own encoding.
const readRawBody = express.raw({ limit: MAX_REQUEST_BODY_BYTES, type: () => true });

export function createRouter(routes: Route[], dependencies: AppDependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path.replaceAll(/\{(\w+)\}/g, ":$1"),
      requireAccess(route.access, dependencies),
      route.mediaType === "text/xml" ? readRawBody : parseJsonBody,
      createHandler(route, dependencies),
    );
  }
  return router;
}

function createHandler(route: Route, dependencies: AppDependencies): RequestHandler {
  return async (request, response) => {
    const input = {
      params: parseInput("params", route.params, request.params),
      query: parseInput("query", route.query, request.query),
      body: parseInput("body", route.body, request.body),
      user: response.locals.user,
      clientAddress: request.ip ?? "unknown",
      contentType: request.headers["content-type"],
    };
    const { status, body } = await route.handleRequest(input, dependencies);
    response
      .status(status)
      .type(route.mediaType ?? "application/json")
      .send(body);
  };
}

function parseInput(inputName: string, schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path) || inputName}: ${issue.message}`);
  throw new ApiError("invalid_input", messages.join("; "));
}
