import { addDays } from "date-fns/addDays";

import { startSignedInApp } from "../test-app";

test.each([
  [6, 1],
  [7, 0],
])("after %i days, keeps %i of one sent count", async (dayCount, expectedCount) => {
  const app = await startSignedInApp();
  await app.submitGloves(4);
  jest.setSystemTime(addDays(Date.now(), dayCount));

  await app.restart();

  expect(app.listSessions()).toHaveLength(expectedCount);
});

test("keeps the newest 20 sent counts", async () => {
  const app = await startSignedInApp();
  const sessionIds = [];
  for (let quantity = 1; quantity <= 22; quantity += 1)
    sessionIds.push(await app.submitGloves(quantity));

  await app.restart();

  expect(app.listSessions().map(({ id }) => id)).toEqual(sessionIds.slice(2));
});

test("never removes a queued count or a draft", async () => {
  const app = await startSignedInApp();
  await app.setNetworkType("none");
  await app.submitGloves(4);
  await app.countGloves(5);
  jest.setSystemTime(addDays(Date.now(), 29));

  await app.restart();

  expect(app.listSessions()).toMatchObject([{ status: "queued" }, { status: "draft" }]);
});
