import type { AreaGroup } from "@pendage/map";
import { formatByteCount } from "@pendage/shared";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOfflineAreas } from "../../hooks/useOfflineAreas";
import { Badge, EmptyState, LAYOUT, Screen } from "../ui";
import { AreaCard } from "./AreaCard";
import { DeleteAreaSheet } from "./DeleteAreaSheet";
import { RenameAreaSheet } from "./RenameAreaSheet";
import { WorldOverviewOffer } from "./WorldOverviewOffer";

interface OpenSheet {
  kind: "rename" | "delete";
  group: AreaGroup;
}

export function OfflineAreasScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { groups, byteCount, freeByteCount } = useOfflineAreas();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const storageFigures = [
    groups.length > 0 && `${formatByteCount(byteCount)} used`,
    freeByteCount !== null && `${formatByteCount(freeByteCount)} free`,
  ];

  return (
    <Screen
      title="Offline areas"
      subtitle={storageFigures.filter(Boolean).join(" · ")}
      actions={!isOnline && <Badge label="Offline" icon="cloud-offline-outline" />}
    >
      {groups.length === 0 ? (
        <EmptyState
          illustration="map"
          title="No maps saved yet"
          message="Before you leave, frame your field area on a project’s map and tap the download button."
        />
      ) : (
        <View style={LAYOUT.stack}>
          {groups.map((group) => (
            <AreaCard
              key={group.id}
              group={group}
              onRename={() => setOpenSheet({ kind: "rename", group })}
              onDelete={() => setOpenSheet({ kind: "delete", group })}
            />
          ))}
        </View>
      )}
      <WorldOverviewOffer freeByteCount={freeByteCount} />
      {openSheet?.kind === "rename" && (
        <RenameAreaSheet group={openSheet.group} onClose={closeSheet} />
      )}
      {openSheet?.kind === "delete" && (
        <DeleteAreaSheet group={openSheet.group} onClose={closeSheet} />
      )}
    </Screen>
  );
}
