import { useIsFocused } from "expo-router";
import { useIsAppActive } from "./useIsAppActive";

/** Returns true while this screen is visible. Camera, sensors and GPS run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
