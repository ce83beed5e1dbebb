import {
  describeMapScale,
  findFrenchSheet,
  findMapUnit,
  type MapUnitLookup,
  type SourceMap,
} from "@pendage/map";
import {
  computeBearing,
  computeDistance,
  formatCompassPoint,
  formatCoordinates,
  formatDistance,
  type Coordinates,
  type LengthUnit,
} from "@pendage/shared";
import { useCallback, type ReactElement } from "react";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useServices } from "../../providers/ServicesContext";
import { useSettings } from "../../stores/settingsStore";
import { showToast } from "../../stores/toastStore";
import { Button, Icon, LAYOUT, ListCard, ListRow, Sheet } from "../ui";
import { MissingUnitsNotice } from "./MissingUnitsNotice";
import { UnitCredit } from "./UnitCredit";
import { UnitDetails } from "./UnitDetails";
import { useWorldGeologyRead, type WorldGeologyRead } from "./useWorldGeologyRead";

interface MapPointSheetProps {
  point: Coordinates;
  onCreateStation: () => void;
  onClose: () => void;
}

function formatOffset(from: Coordinates, to: Coordinates, lengthUnit: LengthUnit): string {
  const distance = formatDistance(computeDistance(from, to), lengthUnit);
  return `${distance} ${formatCompassPoint(computeBearing(from, to))} of you`;
}

function formatSourceCredit({ authors, year }: SourceMap): string {
  return [authors, year && `(${year})`].filter(Boolean).join(" ") || "Source map";
}

/** What the maps say about a tapped point. The map stays usable behind it. */
export function MapPointSheet({
  point,
  onCreateStation,
  onClose,
}: MapPointSheetProps): ReactElement {
  const { system } = useServices();
  const { coordinateFormat, lengthUnit } = useSettings();
  const { fix } = useCurrentPosition({ shouldRequestPermission: false });
  const readUnit = useCallback<WorldGeologyRead<MapUnitLookup>>(
    (tileSource, options) => findMapUnit(tileSource, point, options),
    [point],
  );
  const { data: lookup, retry } = useWorldGeologyRead(readUnit);
  const found = lookup?.status === "found" ? lookup : null;
  const source = found?.unit.source;
  const sourceUrl = source?.url;
  const sheet = findFrenchSheet(point);
  const coordinates = formatCoordinates(point, coordinateFormat);
  const linkIcon = <Icon name="open-outline" size={20} color="onSurfaceVariant" />;

  function openUrl(url: string): void {
    system.openUrl(url).catch(() => showToast("No browser could open this page."));
  }

  function copyCoordinates(): void {
    system.copyText(coordinates).then(
      () => showToast("Coordinates copied"),
      () => showToast("The coordinates could not be copied."),
    );
  }

  return (
    <Sheet
      title={found?.unit.name ?? "Point on the map"}
      subtitle={found ? `World geology · ${describeMapScale(found.tileZoom)}` : undefined}
      backdrop="none"
      maxHeightFraction={0.66}
      onClose={onClose}
      footer={
        <Button icon="add" label="New station here" onPress={onCreateStation} style={LAYOUT.fill} />
      }
    >
      {lookup?.status === "found" ? (
        <UnitDetails unit={lookup.unit} />
      ) : (
        <MissingUnitsNotice status={lookup?.status ?? "loading"} onRetry={retry} />
      )}
      <ListCard>
        {sheet && (
          <ListRow
            icon="document-text-outline"
            title={`Sheet ${sheet.number} · ${sheet.name}`}
            subtitle="Open the BRGM explanatory notice"
            trailing={linkIcon}
            onPress={() => openUrl(sheet.noticeUrl)}
          />
        )}
        <ListRow
          icon="navigate-outline"
          title={coordinates}
          subtitle={fix ? formatOffset(fix, point, lengthUnit) : undefined}
          trailing={<Icon name="copy-outline" size={20} color="onSurfaceVariant" />}
          onPress={copyCoordinates}
        />
        {source && (
          <ListRow
            icon="map-outline"
            title={formatSourceCredit(source)}
            subtitle={source.title}
            trailing={sourceUrl ? linkIcon : null}
            onPress={sourceUrl ? () => openUrl(sourceUrl) : undefined}
          />
        )}
      </ListCard>
      {found && <UnitCredit />}
    </Sheet>
  );
}
