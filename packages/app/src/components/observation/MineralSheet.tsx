import { MINERAL_NAMES, mineralSchema, parseAbundance, type Mineral } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  deleteMineral,
  insertMineral,
  listRecentMineralNames,
  upsertMineral,
} from "../../db/mineralRepository";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { Chip, ChipGroup, LAYOUT, TextField } from "../ui";
import { EntrySheet } from "./EntrySheet";
import { SuggestionField } from "./SuggestionField";

/** The steps of a visual estimation chart, in percent. */
const ABUNDANCE_STEPS = ["1", "5", "10", "20", "30", "40", "50", "60", "75", "90"];

interface MineralSheetProps {
  stationId: string;
  /** Null adds a mineral. */
  mineral: Mineral | null;
  /** Suggested after the user's earlier entries and before the full list. */
  commonNames: readonly string[];
  onClose: () => void;
}

export function MineralSheet({
  stationId,
  mineral,
  commonNames,
  onClose,
}: MineralSheetProps): ReactElement {
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo(deleteMineral, upsertMineral);
  const recentNames = useQuery(listRecentMineralNames);
  const initialName = mineral?.name ?? "";
  const initialAbundance = String(mineral?.abundancePct ?? "");
  const [name, setName] = useState(initialName);
  const [abundance, setAbundance] = useState(initialAbundance);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedName = mineralSchema.shape.name.safeParse(name);
  const parsedAbundance = parseAbundance(abundance);

  function saveMineral(): boolean {
    setIsSubmitted(true);
    if (!parsedName.success || !parsedAbundance.success) return false;
    const values = { name: parsedName.data, abundancePct: parsedAbundance.data };
    return write((database) =>
      mineral
        ? upsertMineral(database, { ...mineral, ...values })
        : insertMineral(database, stationId, values),
    ).success;
  }

  return (
    <EntrySheet
      noun="mineral"
      hasChanges={name !== initialName || abundance !== initialAbundance}
      onSave={saveMineral}
      onRemove={mineral ? () => deleteWithUndo(mineral, mineral.name) : undefined}
      onClose={onClose}
    >
      <SuggestionField
        label="Mineral"
        placeholder="Type or pick a name"
        value={name}
        onChangeText={setName}
        error={isSubmitted ? parsedName.error?.issues[0]?.message : null}
        suggestions={[...recentNames, ...commonNames, ...MINERAL_NAMES]}
      />
      <View style={LAYOUT.stack}>
        <TextField
          label="Abundance"
          placeholder="Optional"
          suffix="%"
          inputMode="numeric"
          value={abundance}
          onChangeText={setAbundance}
          error={parsedAbundance.success ? null : parsedAbundance.error}
        />
        <ChipGroup isScrollable>
          {ABUNDANCE_STEPS.map((step) => (
            <Chip
              key={step}
              label={`${step}%`}
              isSelected={step === abundance}
              onPress={() => setAbundance(step === abundance ? "" : step)}
            />
          ))}
        </ChipGroup>
      </View>
    </EntrySheet>
  );
}
