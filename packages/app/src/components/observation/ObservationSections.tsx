import { getRockType } from "@pendage/shared";
import type { ReactElement } from "react";
import { useStationFields } from "../../hooks/useStationFields";
import { AcidTestSection } from "./AcidTestSection";
import { FossilsSection } from "./FossilsSection";
import { MineralsSection } from "./MineralsSection";
import { RockSection } from "./RockSection";
import { SamplesSection } from "./SamplesSection";
import { TextureSection } from "./TextureSection";

/** The sections of the station editor that describe the outcrop. */
export function ObservationSections({ stationId }: { stationId: string }): ReactElement {
  const station = useStationFields(stationId, ["rockType", "hclTest"]);
  const rockFamily = getRockType(station?.rockType ?? null)?.family ?? null;

  return (
    <>
      <RockSection stationId={stationId} />
      <TextureSection stationId={stationId} rockFamily={rockFamily} />
      <AcidTestSection stationId={stationId} result={station?.hclTest ?? null} />
      <MineralsSection stationId={stationId} rockFamily={rockFamily} />
      <FossilsSection stationId={stationId} />
      <SamplesSection stationId={stationId} />
    </>
  );
}
