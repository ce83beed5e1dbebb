import type { Services } from "./Services";

/** Shows the permission prompt when the system still allows it, and opens Settings otherwise. */
export async function requestLocationAccess({ locationSource, system }: Services): Promise<void> {
  const permission = await locationSource.getPermission();
  if (permission === "undetermined" || permission === "denied") {
    await locationSource.requestPermission();
  } else {
    await system.openSettings();
  }
}
