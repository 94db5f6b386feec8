import { z } from "zod";

import { hasErrorCode, NetworkError } from "@/api/errors";
import {
  setPasswordBodyInvitationCodeMax,
  setPasswordBodyPasswordMax,
  setPasswordBodyPasswordMin,
  signInBodyEmailMax,
} from "@/api/generated/schemas";
import { getErrorMessage } from "@/features/common/error-message";

export const PASSWORD_HINT = `Use at least ${setPasswordBodyPasswordMin} characters.`;
const INVALID_EMAIL_MESSAGE = "Enter a full email address.";
const INVALID_CODE_MESSAGE = "That code is wrong or has expired. Ask your supplier for a new one.";

const emailSchema = z
  .string()
  .trim()
  .min(1, "Enter your email.")
  .max(signInBodyEmailMax, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.unicodeEmail, INVALID_EMAIL_MESSAGE);

const passwordSchema = z
  .string()
  .max(setPasswordBodyPasswordMax, `Use at most ${setPasswordBodyPasswordMax} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password."),
});

export const setPasswordSchema = z.object({
  email: emailSchema,
  invitationCode: z
    .string()
    .trim()
    .min(1, "Enter the code from your supplier.")
    .max(setPasswordBodyInvitationCodeMax, INVALID_CODE_MESSAGE),
  password: passwordSchema.min(setPasswordBodyPasswordMin, PASSWORD_HINT),
});

export function getAuthErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "Can't reach Parline. Check your connection.";
  if (hasErrorCode(error, "invalid_credentials")) return "That email and password don't match.";
  if (hasErrorCode(error, "invalid_invitation_code")) return INVALID_CODE_MESSAGE;
  if (hasErrorCode(error, "too_many_attempts"))
    return "Too many attempts. Try again in 15 minutes.";
  return getErrorMessage(error);
}
