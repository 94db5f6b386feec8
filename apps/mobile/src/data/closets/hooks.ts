import { useMutation, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";

import type {
  ClosetItem,
  ClosetItemList,
  ClosetList,
  LinkItemRequest,
  UpdateParLevelsRequest,
} from "@/api/generated/model";
import { useUserScope } from "@/data/auth/hooks";
import { LOCAL_LIST_VERSION } from "@/data/closets/closet-cache";
import { applySequence } from "@/data/closets/pending-sequences";
import { findClosetRecord } from "@/data/storage/closet-record-store";

type ClosetItemRef = Pick<ClosetItem, "id" | "closetId">;

function selectClosets(list: ClosetList) {
  return list.items;
}

export function useClosets() {
  const { closets, queryClient } = useUserScope();
  return useQuery({ ...closets.listQuery, select: selectClosets }, queryClient);
}

/** `data` is in counting order, including a sequence that has not been uploaded yet. */
export function useClosetItems(closetId: string) {
  const { closets, sequences, queryClient } = useUserScope();
  const sequence = useStore(sequences.store, (state) => findClosetRecord(state, closetId));
  // TanStack Query sorts again whenever `select` changes identity.
  const select = useCallback(
    ({ items }: ClosetItemList) =>
      sequence ? applySequence(items, sequence.closetItemIds) : items,
    [sequence],
  );
  return useQuery({ ...closets.getItemsQuery(closetId), select }, queryClient);
}

/** False from the upload or discovery of a newer count until its quantities have been loaded. */
export function useAreClosetItemsCurrent(closetId: string): boolean {
  const { closets, queryClient } = useUserScope();
  const closetList = useQuery(closets.listQuery, queryClient).data;
  const itemList = useQuery(closets.getItemsQuery(closetId), queryClient).data;
  const closet = closetList?.items.find(({ id }) => id === closetId);
  return (
    closetList?.version !== LOCAL_LIST_VERSION && itemList?.itemsVersion === closet?.itemsVersion
  );
}

/** The returned function resolves when the request has ended, also if it failed. */
export function useRefreshClosets(): () => Promise<void> {
  return useUserScope().closets.refreshClosets;
}

/** The returned function resolves when the sequence is stored on the phone; the upload follows. */
export function useSaveSequence() {
  const { sequences, uploadQueue } = useUserScope();
  return async (closetId: string, closetItemIds: string[]) => {
    await sequences.saveRecord({ closetId, closetItemIds });
    void uploadQueue.uploadPending();
  };
}

/** Fails with `NetworkError`, without a request, if the phone has no network. */
function useOnlineMutation<Variables>(sendChange: (variables: Variables) => Promise<void>) {
  const { connection, queryClient } = useUserScope();
  const mutationFn = async (variables: Variables) => {
    connection.assertConnected();
    await sendChange(variables);
  };
  return useMutation({ mutationFn }, queryClient);
}

export function useLinkItem() {
  const { api, closets } = useUserScope();
  return useOnlineMutation(
    async ({ closetId, ...request }: LinkItemRequest & { closetId: string }) => {
      const linkedItem = await api.linkItem(closetId, request);
      // A download that ended during the request may already hold the item.
      await closets.updateItems(closetId, (items) => [
        ...items.filter((item) => item.id !== linkedItem.id),
        linkedItem,
      ]);
    },
  );
}

export function useUpdateParLevels() {
  const { api, closets } = useUserScope();
  return useOnlineMutation(
    async ({ id, closetId, par, max }: ClosetItemRef & UpdateParLevelsRequest) => {
      const updatedItem = await api.updateParLevels(id, { par, max });
      await closets.updateItems(closetId, (items) =>
        items.map((item) => (item.id === id ? updatedItem : item)),
      );
    },
  );
}

export function useUnlinkItem() {
  const { api, closets } = useUserScope();
  return useOnlineMutation(async ({ id, closetId }: ClosetItemRef) => {
    await api.unlinkItem(id);
    await closets.updateItems(closetId, (items) => items.filter((item) => item.id !== id));
  });
}
