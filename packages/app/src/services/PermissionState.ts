/** "denied" can be asked again; "blocked" can only be changed in the phone's Settings. */
export type PermissionState = "granted" | "undetermined" | "denied" | "blocked";
