import { useCountActions, useCountSelector, useLineQuantity } from "@/data/counts/hooks";

import { actAndFlush } from "../../support/act-and-flush";
import { renderDataHook } from "../render-data-hook";
import { CLOSET, createTestServices, GAUZE, GLOVES } from "../test-app";

async function renderGlovesRow() {
  const recordRender = jest.fn();
  const { result } = await renderDataHook(createTestServices(), () => {
    recordRender();
    const [sessionId = ""] = useCountSelector((sessions) => sessions.map(({ id }) => id));
    return {
      sessionId,
      quantity: useLineQuantity(sessionId, GLOVES.id),
      actions: useCountActions(),
    };
  });
  await actAndFlush(() => result.current.actions.startDraft(CLOSET, false));
  recordRender.mockClear();
  return { result, recordRender };
}

test("shows a line's new quantity", async () => {
  const { result } = await renderGlovesRow();

  await actAndFlush(() => result.current.actions.setQuantity(result.current.sessionId, GLOVES, 0));

  expect(result.current.quantity).toBe(0);
});

test("does not re-render a line when another line is edited", async () => {
  const { result, recordRender } = await renderGlovesRow();

  await actAndFlush(() => result.current.actions.setQuantity(result.current.sessionId, GAUZE, 7));

  expect(recordRender).not.toHaveBeenCalled();
});
