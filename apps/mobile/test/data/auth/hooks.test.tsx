import { useAuthActions, useAuthState, useCurrentUser } from "@/data/auth/hooks";
import { useClosets } from "@/data/closets/hooks";

import { COUNTER } from "../../fakes/server/fake-database";
import { actAndFlush } from "../../support/act-and-flush";
import { renderDataHook } from "../render-data-hook";
import { createTestServices } from "../test-app";

async function signOutUnderMountedScreen() {
  const phone = createTestServices();
  const { result } = await renderDataHook(
    phone,
    () => ({
      status: useAuthState().status,
      user: useCurrentUser().user,
      closets: useClosets().data,
      actions: useAuthActions(),
    }),
    COUNTER,
  );
  await actAndFlush(result.current.actions.signOut);
  return { phone, result };
}

test("lets a screen render once more after sign-out", async () => {
  const { result } = await signOutUnderMountedScreen();

  expect(result.current).toMatchObject({ status: "signedOut", user: COUNTER });
});

test("stores nothing for a screen that is still mounted after sign-out", async () => {
  const { phone } = await signOutUnderMountedScreen();

  expect([...phone.storage.values.keys()]).toEqual([]);
});
