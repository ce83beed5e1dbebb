import { FOSSIL_NAMES, type Fossil } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { insertFossil, listFossils, listRecentTaxa } from "../../db/fossilRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { ListCard, ListRow, Section } from "../ui";
import { FossilSheet } from "./FossilSheet";
import { QuickAddChips } from "./QuickAddChips";

export function FossilsSection({ stationId }: { stationId: string }): ReactElement {
  const { notebook } = useServices();
  const write = useWrite();
  const fossils = useQuery(listFossils, stationId);
  // Read once: this query scans every fossil, and `useQuery` would repeat it at each keystroke.
  const [recentTaxa] = useState(() => listRecentTaxa(notebook.database));
  const [sheet, setSheet] = useState<{ fossil: Fossil | null } | null>(null);

  return (
    <Section
      title="Fossils"
      action={{
        label: "Add",
        accessibilityLabel: "Add a fossil",
        onPress: () => setSheet({ fossil: null }),
      }}
    >
      {fossils.length > 0 && (
        <ListCard>
          {fossils.map((fossil) => (
            <ListRow
              key={fossil.id}
              title={fossil.taxon}
              subtitle={fossil.preservation ?? undefined}
              onPress={() => setSheet({ fossil })}
            />
          ))}
        </ListCard>
      )}
      <QuickAddChips
        suggestions={[...recentTaxa, ...FOSSIL_NAMES]}
        addedLabels={fossils.map((fossil) => fossil.taxon)}
        onAdd={(taxon) =>
          write((database) => insertFossil(database, stationId, { taxon, preservation: null }))
        }
      />
      {sheet && (
        <FossilSheet stationId={stationId} fossil={sheet.fossil} onClose={() => setSheet(null)} />
      )}
    </Section>
  );
}
