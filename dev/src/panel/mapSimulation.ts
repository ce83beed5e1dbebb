import { create } from "zustand";
import type { TileFault } from "../../fakeTiles/faults";
import { rewriteTileUrl } from "../../fakeTiles/rewriteTileUrl";

interface MapSimulation {
  /** True sends tile requests to the publishers instead of the fake tile server. */
  usesRealSources: boolean;
  /** The failure that the fake tile server imitates. */
  tileFault: TileFault | null;
}

export const useMapSimulation = create<MapSimulation>()(() => ({
  usesRealSources: false,
  tileFault: null,
}));

/** Returns the address that the preview requests in place of `url`. */
export function resolveTileUrl(url: string, fakeServerOrigin: string): string {
  const { usesRealSources, tileFault } = useMapSimulation.getState();
  return usesRealSources ? url : rewriteTileUrl(url, fakeServerOrigin, tileFault);
}
