import { z } from "zod";

import { userRole } from "../db/schema/auth.ts";
import { textSchema } from "../http/schemas.ts";

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = textSchema.trim().toLowerCase().min(1).max(254);

const userSchema = z
  .object({
    id: z.uuid(),
    accountId: z.uuid(),
    email: z.string(),
    role: z.enum(userRole.enumValues).meta({ id: "Role" }),
    displayName: z.string(),
  })
  .meta({ id: "User" });

const accountSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    erpCustomerCode: z.string(),
    timeZone: z.string().describe("IANA time zone of the account's calendar dates"),
    currency: z.string().describe("ISO 4217 code"),
  })
  .meta({ id: "Account" });

export const authSessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
    account: accountSchema,
  })
  .meta({ id: "AuthSession" });

export const signInRequestSchema = z
  .object({ email: emailSchema, password: textSchema.min(1).max(MAX_PASSWORD_LENGTH) })
  .meta({ id: "SignInRequest" });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: textSchema.min(1) })
  .meta({ id: "RefreshTokenRequest" });

export const setPasswordRequestSchema = z
  .object({
    email: emailSchema,
    invitationCode: textSchema.min(1).max(64).describe("Case, spaces and hyphens are ignored"),
    password: textSchema.min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: "SetPasswordRequest" });

export type User = z.output<typeof userSchema>;
export type AuthSession = z.output<typeof authSessionSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;
export type SetPasswordRequest = z.output<typeof setPasswordRequestSchema>;
