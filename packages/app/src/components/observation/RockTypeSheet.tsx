import {
  getRockType,
  groupItems,
  ROCK_FAMILY_LABELS,
  searchRockTypes,
  type RockType,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { listRecentRockTypeIds } from "../../db/rockRepository";
import { updateStation } from "../../db/stationRepository";
import { useQuery } from "../../hooks/useQuery";
import { useStationText } from "../../hooks/useStationText";
import { useWrite } from "../../hooks/useWrite";
import {
  Button,
  Chip,
  ChipGroup,
  LAYOUT,
  ListCard,
  ListRow,
  SearchField,
  Section,
  Sheet,
} from "../ui";

interface RockTypeSheetProps {
  stationId: string;
  selectedId: string | null;
  onClose: () => void;
}

export function RockTypeSheet({
  stationId,
  selectedId,
  onClose,
}: RockTypeSheetProps): ReactElement {
  const write = useWrite();
  const [description, setDescription] = useStationText(stationId, "lithology");
  const recentRockTypes = useQuery(listRecentRockTypeIds).flatMap((id) => getRockType(id) ?? []);
  const [query, setQuery] = useState("");
  const typedName = query.trim();
  const rockTypes = searchRockTypes(typedName);

  function saveRockType(rockType: string | null): void {
    if (write((database) => updateStation(database, stationId, { rockType })).success) onClose();
  }

  function saveTypedName(): void {
    setDescription(description.trim() ? `${typedName}, ${description}` : typedName);
    saveRockType(null);
  }

  function renderGroup(title: string, groupRockTypes: readonly RockType[]): ReactElement {
    return (
      <Section key={title} title={title}>
        <ChipGroup>
          {groupRockTypes.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === selectedId}
              onPress={() => saveRockType(id)}
            />
          ))}
        </ChipGroup>
      </Section>
    );
  }

  return (
    <Sheet
      title="Lithology"
      isTall
      onClose={onClose}
      header={<SearchField label="Search rocks" value={query} onChangeText={setQuery} />}
      footer={
        selectedId && (
          <Button
            variant="secondary"
            label="Clear rock type"
            onPress={() => saveRockType(null)}
            style={LAYOUT.fill}
          />
        )
      }
    >
      {typedName === "" ? (
        <>
          {recentRockTypes.length > 0 && renderGroup("Recent", recentRockTypes)}
          {[...groupItems(rockTypes, (rockType) => rockType.family)].map(
            ([family, familyRockTypes]) => renderGroup(ROCK_FAMILY_LABELS[family], familyRockTypes),
          )}
        </>
      ) : (
        <ListCard>
          {rockTypes.map(({ id, name, nameFr, family }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={[ROCK_FAMILY_LABELS[family], ...(nameFr === name ? [] : [nameFr])].join(
                " · ",
              )}
              isSelected={id === selectedId}
              onPress={() => saveRockType(id)}
            />
          ))}
          <ListRow
            icon="create-outline"
            title={`Use “${typedName}”`}
            subtitle="Your own name, kept in the description"
            trailing={null}
            onPress={saveTypedName}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
