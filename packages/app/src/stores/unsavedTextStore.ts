import type { Station } from "@pendage/shared";
import { create } from "zustand";

export type StationTextField = "notes" | "lithology" | "texture";

export type UnsavedText = Partial<Pick<Station, StationTextField | "code" | "name">>;

/** Text whose write failed, by station id. It stays here until a write succeeds. */
export const useUnsavedTextStore = create<Record<string, UnsavedText | undefined>>()(() => ({}));
