import type { PermissionResponse } from "expo";
import type { PermissionState } from "../services/PermissionState";

export function convertPermission(response: PermissionResponse): PermissionState {
  if (response.granted) return "granted";
  if (response.status === "undetermined") return "undetermined";
  return response.canAskAgain ? "denied" : "blocked";
}
