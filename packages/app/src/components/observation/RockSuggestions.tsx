import {
  formatRockSuggestion,
  ROCK_FIELD_NAMES,
  suggestFromMappedUnit,
  suggestFromPreviousRock,
  type RockFields,
  type Station,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { findPreviousRock } from "../../db/rockRepository";
import { updateStation } from "../../db/stationRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { showToast } from "../../stores/toastStore";
import { ListCard, ListRow, Text, type IconName } from "../ui";
import { useMappedUnit } from "./useMappedUnit";

export const SUGGESTION_FIELD_NAMES = [
  ...ROCK_FIELD_NAMES,
  "id",
  "projectId",
  "code",
  "observedAt",
  "lat",
  "lon",
] as const;

interface RockSuggestionsProps {
  station: Pick<Station, (typeof SUGGESTION_FIELD_NAMES)[number]>;
}

/** Offers values for the empty rock fields, from the previous station and from the map. */
export function RockSuggestions({ station }: RockSuggestionsProps): ReactElement | null {
  const { id, projectId, code, observedAt, rockType, lithology, chronoUnitId, texture } = station;
  const currentRock = { rockType, lithology, chronoUnitId, texture };
  const write = useWrite();
  const previousRock = useQuery(findPreviousRock, { projectId, code, observedAt });
  const mappedUnit = useMappedUnit(station.lat, station.lon);

  const previousChanges = previousRock && suggestFromPreviousRock(currentRock, previousRock);
  const mappedChanges =
    mappedUnit &&
    suggestFromMappedUnit(currentRock, {
      lithology: mappedUnit.lithology,
      chronoUnitId: mappedUnit.chronoUnit?.id ?? null,
    });
  if (!previousChanges && !mappedChanges) return null;

  function saveRock(changes: Partial<RockFields>): boolean {
    return write((database) => updateStation(database, id, changes)).success;
  }

  function acceptSuggestion(changes: Partial<RockFields>): void {
    if (saveRock(changes))
      showToast("Rock filled in", { label: "Undo", onPress: () => saveRock(currentRock) });
  }

  function renderSuggestion(
    icon: IconName,
    title: string,
    changes: Partial<RockFields>,
  ): ReactElement {
    const summary = formatRockSuggestion(changes);
    return (
      <ListRow
        icon={icon}
        title={title}
        accessibilityLabel={`${title}: ${summary}`}
        trailing={
          <Text variant="label" color="primary">
            Use
          </Text>
        }
        onPress={() => acceptSuggestion(changes)}
      >
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {summary}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListCard>
      {previousChanges &&
        renderSuggestion("copy-outline", `Same rock as ${previousRock.code}`, previousChanges)}
      {mappedChanges && renderSuggestion("map-outline", "On the geological map", mappedChanges)}
    </ListCard>
  );
}
