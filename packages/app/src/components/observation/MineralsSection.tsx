import {
  COMMON_MINERALS_BY_FAMILY,
  computeTotalAbundance,
  formatMineral,
  MINERAL_NAMES,
  type Mineral,
  type RockFamily,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { insertMineral, listMinerals } from "../../db/mineralRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { Chip, ChipGroup, Notice, Section } from "../ui";
import { MineralSheet } from "./MineralSheet";
import { QuickAddChips } from "./QuickAddChips";

interface MineralsSectionProps {
  stationId: string;
  rockFamily: RockFamily | null;
}

export function MineralsSection({ stationId, rockFamily }: MineralsSectionProps): ReactElement {
  const write = useWrite();
  const minerals = useQuery(listMinerals, stationId);
  const [sheet, setSheet] = useState<{ mineral: Mineral | null } | null>(null);
  const commonNames = rockFamily ? COMMON_MINERALS_BY_FAMILY[rockFamily] : MINERAL_NAMES;
  const totalAbundance = computeTotalAbundance(minerals);

  return (
    <Section
      title="Minerals"
      action={{
        label: "Add",
        accessibilityLabel: "Add a mineral",
        onPress: () => setSheet({ mineral: null }),
      }}
    >
      <View>
        <ChipGroup>
          {minerals.map((mineral) => (
            <Chip
              key={mineral.id}
              isSelected
              label={formatMineral(mineral)}
              accessibilityLabel={`Edit ${formatMineral(mineral)}`}
              onPress={() => setSheet({ mineral })}
            />
          ))}
        </ChipGroup>
        <QuickAddChips
          suggestions={commonNames}
          addedLabels={minerals.map((mineral) => mineral.name)}
          onAdd={(name) =>
            write((database) => insertMineral(database, stationId, { name, abundancePct: null }))
          }
        />
      </View>
      {totalAbundance > 100 && (
        <Notice
          tone="warning"
          message={`These add up to ${totalAbundance}%, more than the whole rock.`}
        />
      )}
      {sheet && (
        <MineralSheet
          stationId={stationId}
          mineral={sheet.mineral}
          commonNames={commonNames}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
