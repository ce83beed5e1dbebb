import type { Sharing, System } from "@pendage/app/src/services/system";
import { showToast } from "@pendage/app/src/stores/toastStore";
import type { FileStore } from "@pendage/shared";

export function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

/** The browser's download stands in for the share sheet. */
export function createBrowserSharing(fileStore: FileStore): Sharing {
  return {
    shareFile: async (path) =>
      downloadUrl(fileStore.getUri(path), path.slice(path.lastIndexOf("/") + 1)),
  };
}

export const browserSystem: System = {
  openSettings: async () => showToast("A phone opens its Settings here. Use the panel instead."),
  openUrl: async (url) => void window.open(url, "_blank", "noopener"),
  copyText: (text) => navigator.clipboard.writeText(text),
};
