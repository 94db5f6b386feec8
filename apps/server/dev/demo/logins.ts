import { HARBOR, LAKESIDE, NEW_SITE } from "./accounts.ts";

export const DEMO_PASSWORD = "parline-demo";

export const DEMO_LOGINS = [
  { email: LAKESIDE.counter.email, description: `Counter at ${LAKESIDE.account.name}` },
  { email: LAKESIDE.admin.email, description: `Admin at ${LAKESIDE.account.name}` },
  { email: HARBOR.admin.email, description: "Admin of a second account" },
  { email: NEW_SITE.counter.email, description: "Counter of an account with no closets" },
];
