import { COMPASS_MODES, DEFAULT_DESCRIPTION, LINE_TYPES, PLANE_TYPES } from "@pendage/shared";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

/** What the compass and manual entry last measured, so that a series needs no extra tap. */
export const useCompassPreferences = createPersistedStore(
  "compassPreferences",
  z.object({
    mode: z.enum(COMPASS_MODES).catch("plane"),
    planeType: z.enum(PLANE_TYPES).catch(DEFAULT_DESCRIPTION.planeType),
    lineType: z.enum(LINE_TYPES).catch(DEFAULT_DESCRIPTION.lineType),
  }),
);
