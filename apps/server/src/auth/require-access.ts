import type { Request, RequestHandler } from "express";

import type { AppDependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import type { Access } from "../http/route.ts";
import { verifyAccessToken } from "./access-tokens.ts";
import type { User } from "./schemas.ts";
import { findEnabledUser } from "./users.ts";

declare global {
  namespace Express {
    interface Locals {
      user?: User;
    }
  }
}

/** Authenticates the caller, checks the role, and stores the user in `response.locals`. */
export function requireAccess(access: Access, dependencies: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    if (access === "public") return next();

    const user = await authenticateRequest(request, dependencies);
    if (!user) {
      throw new ApiError("unauthorized", "Sign in to continue.", { "WWW-Authenticate": "Bearer" });
    }
    if (access === "admin" && user.role !== "admin") {
      throw new ApiError("forbidden", "Your role cannot do this");
    }
    response.locals.user = user;
    next();
  };
}

async function authenticateRequest(
  request: Request,
  { database, accessTokenKey, getCurrentTime }: AppDependencies,
): Promise<User | undefined> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const userId = token && (await verifyAccessToken(accessTokenKey, token, getCurrentTime()));
  // The token holds only the id, so disabling a user or changing a role applies to the next request.
  return userId ? findEnabledUser(database, userId) : undefined;
}
