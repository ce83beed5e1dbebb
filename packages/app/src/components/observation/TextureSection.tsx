import {
  getTextureGroups,
  hasTextureTerm,
  ROCK_FAMILY_LABELS,
  toggleTextureTerm,
  type RockFamily,
  type TextureTerm,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { useStationText } from "../../hooks/useStationText";
import { Button, Chip, ChipGroup, LAYOUT, Section, Sheet } from "../ui";
import { GrowingTextField } from "./GrowingTextField";

interface TextureSectionProps {
  stationId: string;
  rockFamily: RockFamily | null;
}

export function TextureSection({ stationId, rockFamily }: TextureSectionProps): ReactElement {
  const [texture, setTexture] = useStationText(stationId, "texture");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = getTextureGroups(rockFamily);
  const closeSheet = (): void => setIsSheetOpen(false);

  function renderTerm(term: TextureTerm): ReactElement {
    return (
      <Chip
        key={term.text}
        label={term.sizeRange ? `${term.text} · ${term.sizeRange}` : term.text}
        isSelected={hasTextureTerm(texture, term)}
        onPress={() => setTexture(toggleTextureTerm(texture, term))}
      />
    );
  }

  return (
    <Section
      title="Texture"
      action={{
        label: "All terms",
        accessibilityLabel: "All texture terms",
        onPress: () => setIsSheetOpen(true),
      }}
    >
      <GrowingTextField
        label="Texture"
        placeholder="Grain size, sorting, fabric"
        value={texture}
        onChangeText={setTexture}
      />
      <ChipGroup isScrollable>{groups[0]?.terms.map(renderTerm)}</ChipGroup>
      {isSheetOpen && (
        <Sheet
          title="Texture"
          subtitle={
            rockFamily
              ? ROCK_FAMILY_LABELS[rockFamily]
              : "Choose a rock type for more specific terms"
          }
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} style={LAYOUT.fill} />}
        >
          {groups.map((group) => (
            <Section key={group.label} title={group.label}>
              <ChipGroup>{group.terms.map(renderTerm)}</ChipGroup>
            </Section>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
