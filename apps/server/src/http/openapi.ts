import { STATUS_CODES } from "node:http";

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";

import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from "./api-error.ts";
import type { Route } from "./route.ts";

export function buildOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerAuth", {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Parline API",
      version: "1.0.0",
      description: "Each operation's x-access names who may call it: public, user or admin.",
    },
  });
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    "x-access": route.access,
    security: route.access === "public" ? [] : [{ bearerAuth: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: describeContent(route.body, route.mediaType) },
    },
    responses: { ...describeSuccessResponses(route), ...describeErrorResponses(route) },
  };
}

function describeContent(schema: z.ZodType, mediaType = "application/json") {
  return { [mediaType]: { schema } };
}

function describeSuccessResponses(route: Route): RouteConfig["responses"] {
  return Object.fromEntries(
    Object.entries(route.responses).map(([status, schema]) => [
      status,
      {
        description: STATUS_CODES[status] ?? status,
        content: schema ? describeContent(schema, route.mediaType) : undefined,
      },
    ]),
  );
}

function describeErrorResponses(route: Route): RouteConfig["responses"] {
  const codes = listErrorCodes(route);
  const statuses = codes.map((code) => STATUS_BY_ERROR_CODE[code]);
  return Object.fromEntries(
    statuses.map((status) => [
      status,
      {
        description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(", "),
        content: describeContent(errorResponseSchema),
      },
    ]),
  );
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes = new Set(route.errors).add("unavailable");
  if (route.params || route.query || route.body) codes.add("invalid_input");
  if (route.body) codes.add("payload_too_large");
  if (route.access !== "public") codes.add("unauthorized");
  if (route.access === "admin") codes.add("forbidden");
  return [...codes];
}
