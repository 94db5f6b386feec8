import { readFileSync } from "node:fs";

import type { Agent } from "supertest";
import { z } from "zod";

const methodSchema = z.enum(["get", "post", "put", "delete"]);

const operationSchema = z.object({
  operationId: z.string(),
  "x-access": z.enum(["public", "user", "admin"]),
  parameters: z.array(z.object({ in: z.string(), name: z.string() })).default([]),
  requestBody: z.object({ content: z.looseObject({}) }).default({ content: {} }),
});

const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

const { paths } = documentSchema.parse(
  JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8")),
);

/** Every operation in openapi.json. */
export const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    id: operation.operationId,
    access: operation["x-access"],
    method: methodSchema.parse(method),
    path,
    queryNames: operation.parameters
      .filter((parameter) => parameter.in === "query")
      .map(({ name }) => name),
    mediaType: Object.keys(operation.requestBody.content)[0],
  })),
);

export type Operation = (typeof operations)[number];

export interface OperationInput {
  /** Placed in the path without encoding. */
  pathParameter?: string;
  query?: object | string;
  body?: object | string;
  contentType?: string;
}

export function sendOperation(client: Agent, { method, path }: Operation, input: OperationInput) {
  const { pathParameter = "", query = {}, body, contentType = "application/json" } = input;
  return client[method](path.replace(/\{\w+\}/, () => pathParameter))
    .query(query)
    .type(contentType)
    .send(body);
}
