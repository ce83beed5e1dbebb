import type { Sample } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { listSamples } from "../../db/sampleRepository";
import { useQuery } from "../../hooks/useQuery";
import { ListCard, ListRow, Section, Text } from "../ui";
import { SampleSheet } from "./SampleSheet";

export function SamplesSection({ stationId }: { stationId: string }): ReactElement {
  const samples = useQuery(listSamples, stationId);
  const [sheet, setSheet] = useState<{ sample: Sample | null } | null>(null);

  return (
    <Section
      title="Samples"
      action={{
        label: "Add",
        accessibilityLabel: "Add a sample",
        onPress: () => setSheet({ sample: null }),
      }}
    >
      {samples.length > 0 ? (
        <ListCard>
          {samples.map((sample) => (
            <ListRow
              key={sample.id}
              icon="pricetag-outline"
              title={sample.code}
              subtitle={sample.description}
              onPress={() => setSheet({ sample })}
            />
          ))}
        </ListCard>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          None collected. Each sample gets a code for its bag.
        </Text>
      )}
      {sheet && (
        <SampleSheet stationId={stationId} sample={sheet.sample} onClose={() => setSheet(null)} />
      )}
    </Section>
  );
}
