import { openNotebook } from "../db/notebook";
import { createAssistant } from "./assistant/createAssistant";
import { createTileServices } from "./createTileServices";
import type { PlatformServices, Services } from "./Services";

/** Opens the notebook and builds the services that need it. Throws when it cannot be opened. */
export function assembleServices(platform: PlatformServices): Services {
  const notebook = openNotebook(platform.openDatabase(), platform.generateId);
  return {
    ...platform,
    ...createTileServices({ ...platform, notebook }),
    notebook,
    assistant: createAssistant(platform),
  };
}
