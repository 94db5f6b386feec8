import * as fc from "fast-check";

import { ApiError, NetworkError } from "@/api/errors";

import { ADMIN, COUNTER } from "../../fakes/server/fake-database";

export const USERS = [COUNTER, ADMIN];
export const CLOSET_IDS = ["closet-a", "closet-b"];
export const ITEM_IDS = ["GLOVES", "GAUZE", "SALINE"];

export const SERVER_FAULTS = {
  lostReply: "lostReply",
  captivePortal: new NetworkError("Response is not from the API"),
  status503: new ApiError(503, "unavailable", "Unavailable"),
  status429: new ApiError(429, "too_many_attempts", "Too many requests"),
} as const;

const closetId = fc.constantFrom(...CLOSET_IDS);

function defineStep<const Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ type, ...values })) };
}

const stepArbitrary = fc.oneof(
  defineStep("edit", 12, {
    closetId,
    itemId: fc.constantFrom(...ITEM_IDS),
    quantity: fc.option(fc.nat(99_999)),
  }),
  defineStep("submit", 6, { closetId }),
  defineStep("reopenFailedCount", 4, {}),
  defineStep("deleteDraft", 1, { closetId }),
  defineStep("changeUser", 1, { user: fc.constantFrom(...USERS) }),
  // A write takes 2 ms, so the short waits end in the middle of one.
  defineStep("wait", 6, { durationMs: fc.constantFrom(1, 3, 10, 2_000, 20_000) }),
  defineStep("changeNetwork", 2, { networkType: fc.constantFrom("wifi", "cellular", "none") }),
  defineStep("killApp", 1, {}),
  defineStep("breakWrite", 4, {
    writeIndex: fc.nat(3),
    fault: fc.constantFrom("killBefore", "killAfter", "failOnce", "failTwice"),
  }),
  defineStep("breakRequest", 3, {
    operation: fc.constantFrom("submitCount", "refreshAuthSession"),
    fault: fc.constantFrom("lostReply", "captivePortal", "status503", "status429"),
  }),
  defineStep("timeOutUpload", 1, {}),
  defineStep("expireAccessToken", 1, {}),
  defineStep("expireSignIn", 1, {}),
  defineStep("removeCloset", 3, { closetId }),
);

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type WriteFault = Extract<Step, { type: "breakWrite" }>["fault"];

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: "max" });
