import { screen } from "@testing-library/react-native";

import { ApiError } from "@/api/errors";

import { INVITATION_CODE } from "../../fakes/server/auth-routes";
import { COUNTER } from "../../fakes/server/fake-database";
import { startCount, submitCount } from "../../support/count-actions";
import { startApp } from "../../support/render-app";
import { fillField, pressButton, setNetworkType, signIn } from "../../support/screen-actions";
import { getButton, getHeading, listTexts } from "../../support/screen-queries";

describe("Sign-in", () => {
  test("shows each empty field's error, and sends nothing", async () => {
    const phone = await startApp({ user: null });

    await pressButton("Sign in");

    expect(listTexts(/^Enter /)).toEqual(["Enter your email.", "Enter your password."]);
    expect(phone.server.requests).toEqual([]);
  });

  test("keeps the email after a wrong password", async () => {
    await startApp({ user: null });

    await signIn(COUNTER.email, "wrong-password");

    expect(screen.getByRole("alert")).toHaveTextContent("That email and password don't match.");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(COUNTER.email);
  });

  test("says when to try again after too many attempts", async () => {
    const phone = await startApp({ user: null });
    phone.server.failNextRequest("signIn", new ApiError(429, "too_many_attempts", "Rate limit"));

    await signIn(COUNTER.email);

    expect(screen.getByRole("alert")).toHaveTextContent(/Try again in 15 minutes/);
  });

  test("says to check the connection when offline", async () => {
    const phone = await startApp({ user: null });
    await setNetworkType(phone, "none");

    await signIn(COUNTER.email);

    expect(screen.getByRole("alert")).toHaveTextContent(/Check your connection/);
  });

  test("ignores a second tap while the request is in progress", async () => {
    const phone = await startApp({ user: null });
    phone.server.delayReplies("signIn");

    await signIn(COUNTER.email);
    await pressButton("Sign in");

    expect(getButton("Sign in")).toBeBusy();
    expect(phone.server.countRequests("signIn")).toBe(1);
  });
});

describe("an expired sign-in", () => {
  async function expireSignInWithQueuedCount() {
    const phone = await startCount();
    await setNetworkType(phone, "none");
    await submitCount({ Gloves: 4 });
    phone.server.revokeAllTokens();
    await setNetworkType(phone, "wifi");
    return phone;
  }

  test("returns to Sign-in, which says that a count is waiting", async () => {
    await expireSignInWithQueuedCount();

    expect(screen.getByText("Your sign-in expired")).toBeOnTheScreen();
    expect(screen.getByText(/upload 1 count saved on this phone/)).toBeOnTheScreen();
  });

  test("uploads the waiting count after the next sign-in", async () => {
    const phone = await expireSignInWithQueuedCount();

    await signIn(COUNTER.email);

    expect(phone.server.database.counts).toMatchObject([{ userId: COUNTER.id }]);
  });
});

describe("Set password", () => {
  async function setPassword(invitationCode: string, password: string) {
    await startApp({ user: null });
    await fillField("Email", COUNTER.email);
    await pressButton("I have an invitation code");
    await fillField("Invitation code", invitationCode);
    await fillField("New password", password);
    await pressButton("Set password and sign in");
  }

  test("signs in with the email that was typed on Sign-in", async () => {
    await setPassword(INVITATION_CODE, "ten-digits");

    expect(getHeading("Closets")).toBeOnTheScreen();
  });

  test("reports a wrong or expired code", async () => {
    await setPassword("AAAA-AAAA", "ten-digits");

    expect(screen.getByRole("alert")).toHaveTextContent(/code is wrong or has expired/);
  });

  test("refuses a password of 9 characters", async () => {
    await setPassword(INVITATION_CODE, "123456789");

    expect(screen.getByRole("alert")).toHaveTextContent("Use at least 10 characters.");
  });
});
