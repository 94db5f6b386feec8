import type { z } from "zod";

import type { User } from "../auth/schemas.ts";
import type { AppDependencies } from "../dependencies.ts";
import type { ErrorCode } from "./api-error.ts";

/** "user" admits both roles. */
export type Access = "public" | "user" | "admin";

/** The body schema of each success status, or null for a status without a body. */
type ResponseSchemas = Record<number, z.ZodType | null>;

type RouteResult<Responses extends ResponseSchemas> = {
  [Status in keyof Responses & number]: Responses[Status] extends z.ZodType
    ? { status: Status; body: z.output<Responses[Status]> }
    : { status: Status; body?: unknown };
}[keyof Responses & number];

interface RouteInput<Params, Query, Body, Caller> {
  params: Params;
  query: Query;
  body: Body;
  user: Caller;
  clientAddress: string;
  contentType: string | undefined;
}

interface RouteContract {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "delete";
  /** In OpenAPI syntax: /closets/{id}/items. */
  path: string;
  access: Access;
  /** Of the request body and the success responses. Defaults to JSON. */
  mediaType?: "text/xml";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  responses: ResponseSchemas;
  /** The codes that the handler throws. Those of authorization and validation are implied. */
  errors?: ErrorCode[];
}

export interface Route extends RouteContract {
  handleRequest(
    input: RouteInput<unknown, unknown, unknown, User | undefined>,
    dependencies: AppDependencies,
  ): Promise<{ status: number; body?: unknown }>;
}

/** Types the handler from the route's schemas, which also give its validation and OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Responses extends ResponseSchemas,
>(
  route: RouteContract & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    responses: Responses;
    handleRequest(
      input: RouteInput<
        z.output<Params>,
        z.output<Query>,
        z.output<Body>,
        RouteAccess extends "public" ? undefined : User
      >,
      dependencies: AppDependencies,
    ): Promise<RouteResult<NoInfer<Responses>>>;
  },
): Route {
  return route;
}
