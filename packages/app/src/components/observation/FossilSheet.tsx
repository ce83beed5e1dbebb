import { FOSSIL_NAMES, fossilSchema, PRESERVATION_TERMS, type Fossil } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import {
  deleteFossil,
  insertFossil,
  listRecentPreservations,
  listRecentTaxa,
  upsertFossil,
} from "../../db/fossilRepository";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { EntrySheet } from "./EntrySheet";
import { SuggestionField } from "./SuggestionField";

interface FossilSheetProps {
  stationId: string;
  /** Null adds a fossil. */
  fossil: Fossil | null;
  onClose: () => void;
}

export function FossilSheet({ stationId, fossil, onClose }: FossilSheetProps): ReactElement {
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo(deleteFossil, upsertFossil);
  const recentTaxa = useQuery(listRecentTaxa);
  const recentPreservations = useQuery(listRecentPreservations);
  const [taxon, setTaxon] = useState(fossil?.taxon ?? "");
  const [preservation, setPreservation] = useState(fossil?.preservation ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedTaxon = fossilSchema.shape.taxon.safeParse(taxon);

  function saveFossil(): boolean {
    setIsSubmitted(true);
    if (!parsedTaxon.success) return false;
    const values = { taxon: parsedTaxon.data, preservation: preservation.trim() || null };
    return write((database) =>
      fossil
        ? upsertFossil(database, { ...fossil, ...values })
        : insertFossil(database, stationId, values),
    ).success;
  }

  return (
    <EntrySheet
      noun="fossil"
      hasChanges={taxon !== (fossil?.taxon ?? "") || preservation !== (fossil?.preservation ?? "")}
      onSave={saveFossil}
      onRemove={fossil ? () => deleteWithUndo(fossil, fossil.taxon) : undefined}
      onClose={onClose}
    >
      <SuggestionField
        label="Taxon"
        placeholder="Group, genus or species"
        value={taxon}
        onChangeText={setTaxon}
        error={isSubmitted ? parsedTaxon.error?.issues[0]?.message : null}
        suggestions={[...recentTaxa, ...FOSSIL_NAMES]}
      />
      <SuggestionField
        label="Preservation"
        placeholder="Optional"
        value={preservation}
        onChangeText={setPreservation}
        suggestions={[...recentPreservations, ...PRESERVATION_TERMS]}
      />
    </EntrySheet>
  );
}
