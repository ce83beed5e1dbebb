import type { AreaGroup, DownloadPlan } from "@pendage/map";
import { useServices } from "../../providers/ServicesContext";
import { describeWriteError } from "../../services/writeNotebook";
import { showToast } from "../../stores/toastStore";
import type { AreaStatus } from "./areaStatus";

interface AreaActions {
  /** Returns the id of the new group, or null when it could not be saved. */
  startDownload(plan: DownloadPlan, name: string): string | null;
  runStatusAction(group: AreaGroup, action: AreaStatus["action"]): void;
  deleteGroup(group: AreaGroup): void;
}

/** The downloader's commands, with their failures shown to the user. */
export function useAreaActions(): AreaActions {
  const { tileDownloader } = useServices();
  return {
    startDownload(plan, name) {
      try {
        return tileDownloader.addGroup(plan, name);
      } catch (error) {
        console.warn("Saving a tile area failed:", error);
        showToast(describeWriteError(error));
        return null;
      }
    },
    runStatusAction(group, action) {
      if (action === "Pause") tileDownloader.pauseGroup(group.id);
      else tileDownloader.resumeGroup(group.id);
    },
    deleteGroup(group) {
      tileDownloader.deleteGroup(group.id).catch((error: unknown) => {
        console.warn(`Deleting tile area group ${group.id} failed:`, error);
        showToast(`${group.name} could not be fully deleted.`);
      });
    },
  };
}
