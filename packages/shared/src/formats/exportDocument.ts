import type { Settings } from "../schemas";
import type { StationAggregate } from "./records";

/** The settings that shape text meant for people. Attribute columns never depend on them. */
export type TextSettings = Pick<
  Settings,
  "attitudeNotation" | "coordinateFormat" | "lengthUnit" | "defaultNetType"
>;

/** The input of every text format. Each format yields one chunk of text per station. */
export interface ExportDocument {
  projectName: string;
  aggregates: readonly StationAggregate[];
  settings: TextSettings;
  createdAt: Date;
}
