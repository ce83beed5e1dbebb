import { installMapAssets } from "@pendage/map";
import type { FileStore } from "@pendage/shared";
import { useEffect, useState } from "react";
import { useServices } from "../providers/ServicesContext";

export type MapAssetState =
  | { status: "loading" }
  | { status: "ready"; directoryUri: string }
  | { status: "failed"; retry: () => void };

/** Two maps can mount together; they share one installation. */
const installations = new WeakMap<FileStore, Promise<string>>();

export function useMapAssets(): MapAssetState {
  const { fileStore } = useServices();
  const [state, setState] = useState<MapAssetState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    const installation = installations.get(fileStore) ?? installMapAssets(fileStore);
    installations.set(fileStore, installation);
    installation.then(
      (directoryUri) => setState({ status: "ready", directoryUri }),
      () => {
        installations.delete(fileStore);
        setState({ status: "failed", retry: () => setState({ status: "loading" }) });
      },
    );
  }, [fileStore, state.status]);

  return state;
}
