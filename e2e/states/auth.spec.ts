import { expect } from "@playwright/test";

import { COUNTER, MED_ROOM } from "../support/demo-data";
import { test } from "../support/state-fixtures";
import { countCloset, signIn, submitInvitation, submitSignIn } from "../support/steps";

const MAX_SIGN_IN_ATTEMPTS = 10;
const DAY_MS = 24 * 60 * 60 * 1_000;

test("Sign-in and its errors", async ({ phone, captureState }) => {
  await captureState("sign-in", "Sign in to Parline");

  await phone.tapButton("Sign in");
  await captureState("sign-in-field-errors", "Enter your email.");

  phone.console.allowResponseStatus(401);
  await submitSignIn(phone, COUNTER, "wrong password");
  await captureState("sign-in-wrong-password", "don't match");

  phone.console.allowResponseStatus(429);
  for (let attempt = 1; attempt < MAX_SIGN_IN_ATTEMPTS; attempt++) {
    const data = { email: COUNTER, password: "wrong password" };
    await phone.page.request.post("/auth/login", { data });
  }
  await phone.tapButton("Sign in");
  await captureState("sign-in-too-many-attempts", "Too many attempts");

  await phone.setNetworkType("none");
  await phone.tapButton("Sign in");
  await captureState("sign-in-offline", "Can't reach Parline");
});

test("Sign-in after 30 days, with a count waiting", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await phone.setNetworkType("cellular");
  await countCloset(phone, MED_ROOM.qrCode, [4]);
  await expect(phone.getText("Queued")).toBeVisible();

  await phone.page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await phone.startApp();
  await captureState("sign-in-expired", "Sign in again to upload 1 count");
});

test("Set password and its errors", async ({ phone, captureState }) => {
  phone.console.allowResponseStatus(400);
  await submitInvitation(phone, COUNTER, "AAAA-BBBB-CCCC");
  await captureState("set-password-wrong-code", "wrong or has expired");

  await phone.tapButton("Back");
  await phone.tapButton("Forgot password?");
  await captureState("set-password", "Set your password");

  await phone.tapButton("Set password and sign in");
  await captureState("set-password-field-errors", "Enter the code from your supplier.");
});
