import { useOfflineDataStatus } from "@/data/downloads/hooks";
import { Notice } from "@/ui/notice";
import { ProgressBar } from "@/ui/progress-bar";

/** Shows the first download only. A later update would shift the list under the user's thumb. */
export function DownloadBanner() {
  const { closets, catalog } = useOfflineDataStatus();
  const download = [
    { title: "Saving closets for offline use", ...closets },
    { title: "Saving the catalog for offline use", ...catalog },
  ].find(({ status, updatedAt }) => status === "downloading" && updatedAt === null);
  if (!download) return null;

  const { title, downloadedCount, totalCount } = download;
  return (
    <Notice icon="download" title={title}>
      <ProgressBar label={title} value={downloadedCount} max={totalCount} />
    </Notice>
  );
}
