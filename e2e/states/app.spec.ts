import { ADMIN } from "../support/demo-data";
import { test } from "../support/state-fixtures";
import { signIn } from "../support/steps";

test("an unknown route and a render error", async ({ phone, captureState }) => {
  await signIn(phone, ADMIN);
  await phone.page.goto("/unknown-route");
  await captureState("app-unknown-route", "Nothing here");

  await phone.tapButton("Back to closets");
  phone.console.allowMessage("Injected render error");
  // The order list formats each total with this method while it renders.
  await phone.page.evaluate(() => {
    Number.prototype.toLocaleString = () => {
      throw new Error("Injected render error");
    };
  });
  await phone.openTab("Orders");
  await captureState("app-unexpected-error", "Something went wrong");
});
