import { CLOSET, startSignedInApp } from "../test-app";

test("replaces an upload's outdated schedule although the server's list is unchanged", async () => {
  const app = await startSignedInApp();
  await app.startDownloads();
  app.server.failNextRequest("submitCount", "lostReply");
  await app.submitGloves(4);
  await app.setNetworkType("cellular");
  app.server.database.closets = [
    { ...CLOSET, lastCountedAt: "2027-01-26T15:00:00.000Z", nextDueDate: "2027-02-09" },
  ];
  await app.refreshClosets();

  await app.setNetworkType("wifi");
  await app.refreshClosets();

  expect(app.listSessions()).toMatchObject([{ result: { nextDueDate: "2027-01-26" } }]);
  expect(app.scope.closets.listClosets()).toMatchObject([{ nextDueDate: "2027-02-09" }]);
});
