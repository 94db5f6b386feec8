import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useUserScope } from "@/data/auth/hooks";
import { useTransferBlocker } from "@/data/connection/hooks";
import { isCopyCurrent, isTooLargeToCache } from "@/data/downloads/catalog-download";
import { isDownloaded } from "@/data/downloads/closet-items-download";

/** `incomplete` data is downloaded when the server can next be reached. */
type ClosetDownloadStatus = "ready" | "downloading" | "incomplete";
type CatalogDownloadStatus = ClosetDownloadStatus | "waitingForWifi" | "tooLarge" | "storageFull";

interface DownloadProgress<Status> {
  status: Status;
  downloadedCount: number;
  totalCount: number;
  updatedAt: string | null;
}

export interface OfflineDataStatus {
  /** Counted in closets. */
  closets: DownloadProgress<ClosetDownloadStatus>;
  /** Counted in catalog items. */
  catalog: DownloadProgress<CatalogDownloadStatus>;
}

function useClosetProgress(): OfflineDataStatus["closets"] {
  const scope = useUserScope();
  const { index, isDownloading } = useStore(scope.closetItemsDownload.store);
  // Disabled, so that showing the status does not itself start a refresh.
  const closets = useQuery({ ...scope.closets.listQuery, enabled: false }, scope.queryClient).data
    ?.items;
  const downloadedCount = closets?.filter((closet) => isDownloaded(closet, index)).length ?? 0;

  function getStatus(): ClosetDownloadStatus {
    if (isDownloading) return "downloading";
    return downloadedCount === closets?.length ? "ready" : "incomplete";
  }

  return {
    status: getStatus(),
    downloadedCount,
    totalCount: closets?.length ?? 0,
    updatedAt: index.updatedAt,
  };
}

function useCatalogProgress(): OfflineDataStatus["catalog"] {
  const { catalogCache, catalogDownload } = useUserScope();
  const { complete, partial, isStorageFull } = useStore(catalogCache.store);
  const { latest, isDownloading } = useStore(catalogDownload.store);
  const blocker = useTransferBlocker();
  const isCurrent = isCopyCurrent(complete, latest);

  function getStatus(): CatalogDownloadStatus {
    if (isCurrent) return "ready";
    if (isDownloading) return "downloading";
    if (latest && isTooLargeToCache(latest)) return "tooLarge";
    if (isStorageFull) return "storageFull";
    return blocker === "waitingForWifi" ? blocker : "incomplete";
  }

  return {
    status: getStatus(),
    downloadedCount: (isCurrent ? complete : partial)?.itemCount ?? 0,
    totalCount: (latest ?? complete ?? partial)?.itemCount ?? 0,
    updatedAt: complete?.updatedAt ?? null,
  };
}

export function useOfflineDataStatus(): OfflineDataStatus {
  return { closets: useClosetProgress(), catalog: useCatalogProgress() };
}
