import { defineRoute } from "../http/route.ts";
import { limitFailedAttempts, resetFailedAttempts } from "./attempt-limits.ts";
import { refreshAuthSession, setPassword, signIn } from "./auth-sessions.ts";
import { revokeTokenFamily } from "./refresh-tokens.ts";
import {
  authSessionSchema,
  refreshTokenRequestSchema,
  setPasswordRequestSchema,
  signInRequestSchema,
} from "./schemas.ts";

export const authRoutes = [
  defineRoute({
    operationId: "signIn",
    summary: "Exchange an email and password for tokens",
    method: "post",
    path: "/auth/login",
    access: "public",
    body: signInRequestSchema,
    responses: { 200: authSessionSchema },
    errors: ["invalid_credentials", "too_many_attempts"],
    async handleRequest({ body, clientAddress }, dependencies) {
      const authSession = await limitFailedAttempts(
        dependencies.database,
        { credential: "password", email: body.email, clientAddress },
        () => signIn(dependencies, body),
      );
      return { status: 200, body: authSession };
    },
  }),

  defineRoute({
    operationId: "refreshAuthSession",
    summary: "Exchange a refresh token for new tokens; it stays valid until its successor is used",
    method: "post",
    path: "/auth/refresh",
    access: "public",
    body: refreshTokenRequestSchema,
    responses: { 200: authSessionSchema },
    errors: ["unauthorized"],
    async handleRequest({ body }, dependencies) {
      return { status: 200, body: await refreshAuthSession(dependencies, body.refreshToken) };
    },
  }),

  defineRoute({
    operationId: "signOut",
    summary: "Revoke the refresh tokens of one sign-in",
    method: "post",
    path: "/auth/logout",
    access: "public",
    body: refreshTokenRequestSchema,
    responses: { 204: null },
    async handleRequest({ body }, { database }) {
      await revokeTokenFamily(database, body.refreshToken);
      return { status: 204 };
    },
  }),

  defineRoute({
    operationId: "setPassword",
    summary: "Redeem an invitation code, set the password and revoke all refresh tokens",
    method: "post",
    path: "/auth/password",
    access: "public",
    body: setPasswordRequestSchema,
    responses: { 204: null },
    errors: ["invalid_invitation_code", "too_many_attempts"],
    async handleRequest({ body, clientAddress }, { database, getCurrentTime }) {
      const client = { email: body.email, clientAddress };
      await limitFailedAttempts(database, { ...client, credential: "invitation_code" }, () =>
        setPassword(database, body, getCurrentTime()),
      );
      await resetFailedAttempts(database, { ...client, credential: "password" });
      return { status: 204 };
    },
  }),
];
