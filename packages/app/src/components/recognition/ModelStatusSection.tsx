import { formatByteCount } from "@pendage/shared";
import type { ReactElement } from "react";
import modelManifest from "../../../assets/model/manifest.json";
import { DictationStatusRow } from "../dictation/DictationStatusRow";
import { Badge, ListCard, ListRow, Section } from "../ui";

export function ModelStatusSection(): ReactElement {
  return (
    <Section title="AI model pack" note="Runs on this phone">
      <ListCard>
        <ListRow
          icon="scan-outline"
          title="Photo recognition"
          subtitle={`Version ${modelManifest.version} · ${formatByteCount(modelManifest.byteCount)}`}
          trailing={<Badge tone="success" label="Installed" />}
        />
        <DictationStatusRow />
      </ListCard>
    </Section>
  );
}
