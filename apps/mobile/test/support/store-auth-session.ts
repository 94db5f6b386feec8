import type { User } from "@/api/generated/model";
import { buildStoredAuthSession, writeAuthSession } from "@/data/auth/stored-auth-session";

import type { FakeServices } from "../fakes/fake-services";
import { PASSWORD } from "../fakes/server/auth-routes";

/** Makes the app's next start on `phone` find `user` signed in. */
export async function storeAuthSession(phone: FakeServices, user: User): Promise<void> {
  const authSession = await phone.createApi().signIn({ email: user.email, password: PASSWORD });
  await writeAuthSession(phone.secureStore, buildStoredAuthSession(authSession));
}
