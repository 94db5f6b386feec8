import { NetworkError } from "@/api/errors";
import {
  useClosetItems,
  useClosets,
  useLinkItem,
  useRefreshClosets,
  useSaveSequence,
  useUnlinkItem,
  useUpdateParLevels,
} from "@/data/closets/hooks";
import { useCountActions } from "@/data/counts/hooks";

import { actAndFlush } from "../../support/act-and-flush";
import { buildClosetItem } from "../../support/builders";
import { renderDataHook } from "../render-data-hook";
import { CLOSET, CLOSET_ITEMS, createTestServices, GAUZE, GLOVES } from "../test-app";

describe("reading", () => {
  test("shows the stored closets and items while every request hangs", async () => {
    const phone = createTestServices();
    await (await renderDataHook(phone, () => null)).closeApp();
    phone.server.delayReplies("all");

    const { result } = await renderDataHook(phone, () => [
      useClosets().data,
      useClosetItems(CLOSET.id).data,
    ]);

    expect(result.current).toMatchObject([
      [{ id: CLOSET.id }],
      [{ catalogItem: GLOVES }, { catalogItem: GAUZE }],
    ]);
  });

  test("updates an open closet's items on refresh", async () => {
    const phone = createTestServices({ closetItems: [buildClosetItem({ par: 10 })] });
    const { result } = await renderDataHook(phone, () => ({
      items: useClosetItems(CLOSET.id).data,
      refreshClosets: useRefreshClosets(),
    }));
    phone.server.database.closetItems = [buildClosetItem({ par: 20 })];

    await actAndFlush(result.current.refreshClosets);

    expect(result.current.items).toMatchObject([{ par: 20 }]);
  });

  test("moves a closet's due date as soon as its count is uploaded", async () => {
    const phone = createTestServices();
    const { result } = await renderDataHook(phone, () => ({
      closets: useClosets().data,
      actions: useCountActions(),
    }));
    const { startDraft, setQuantity, submitDraft } = result.current.actions;
    phone.server.delayReplies("listClosets");

    await actAndFlush(() => {
      const { id } = startDraft(CLOSET, false);
      setQuantity(id, GLOVES, 4);
      return submitDraft(id, CLOSET_ITEMS);
    });

    expect(result.current.closets).toMatchObject([{ nextDueDate: "2027-01-26" }]);
  });
});

describe("sequence", () => {
  async function renderWithOfflineSequence(closetItemIds: string[], sequence: string[]) {
    const phone = createTestServices({
      closetItems: closetItemIds.map((id) => buildClosetItem({ id })),
    });
    const { result } = await renderDataHook(phone, () => ({
      itemIds: useClosetItems(CLOSET.id).data?.map(({ id }) => id),
      saveSequence: useSaveSequence(),
    }));
    phone.network.setType("none");
    await actAndFlush(() => result.current.saveSequence(CLOSET.id, sequence));
    return { phone, result };
  }

  test("applies a sequence that was saved offline at once", async () => {
    const { result } = await renderWithOfflineSequence(["a", "b"], ["b", "a"]);

    expect(result.current.itemIds).toEqual(["b", "a"]);
  });

  test("keeps an uploaded sequence until the refreshed items arrive", async () => {
    const { phone, result } = await renderWithOfflineSequence(["a", "b"], ["b", "a"]);
    phone.server.delayReplies("listClosets");

    await actAndFlush(() => phone.network.setType("wifi"));

    expect(phone.server.requests).toContain("saveSequence");
    expect(result.current.itemIds).toEqual(["b", "a"]);
  });
});

describe("admin changes", () => {
  const glovesItem = buildClosetItem({ catalogItem: GLOVES, par: 10, max: 30 });

  /** No refresh completes, so `items` changes only through the mutation's own cache update. */
  async function renderMutations() {
    const phone = createTestServices({ closetItems: [glovesItem], catalogItems: [GAUZE] });
    const { result } = await renderDataHook(phone, () => ({
      items: useClosetItems(CLOSET.id).data,
      link: useLinkItem(),
      update: useUpdateParLevels(),
      unlink: useUnlinkItem(),
    }));
    phone.server.delayReplies("listClosets");
    return { phone, result };
  }

  test("appends a linked item", async () => {
    const { result } = await renderMutations();

    await actAndFlush(() =>
      result.current.link.mutate({ closetId: CLOSET.id, catalogItemId: GAUZE.id, par: 1, max: 2 }),
    );

    expect(result.current.items).toMatchObject([
      { catalogItem: GLOVES },
      { catalogItem: GAUZE, par: 1, max: 2 },
    ]);
  });

  test("shows updated par levels", async () => {
    const { result } = await renderMutations();

    await actAndFlush(() => result.current.update.mutate({ ...glovesItem, par: 24, max: 42 }));

    expect(result.current.items).toMatchObject([{ par: 24, max: 42 }]);
  });

  test("removes an unlinked item", async () => {
    const { result } = await renderMutations();

    await actAndFlush(() => result.current.unlink.mutate(glovesItem));

    expect(result.current.items).toEqual([]);
  });

  test("fails at once offline", async () => {
    const { phone, result } = await renderMutations();
    phone.network.setType("none");

    await actAndFlush(() => result.current.unlink.mutate(glovesItem));

    expect(result.current.unlink.error).toBeInstanceOf(NetworkError);
  });
});
