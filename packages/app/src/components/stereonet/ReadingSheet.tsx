import {
  formatAttitude,
  formatInteger,
  NOTATION_LABELS,
  LINE_NOTATION_LABEL,
  type Measurement,
} from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import type { StationSummary } from "../../db/stationListRepository";
import { useSettings } from "../../stores/settingsStore";
import { formatStructureName } from "../measurement/measurementText";
import { MeasurementWarnings } from "../measurement/MeasurementWarnings";
import { StructureSymbol } from "../structure/StructureSymbol";
import { Button, IconButton, LAYOUT, ListCard, ListRow, Sheet } from "../ui";

interface ReadingSheetProps {
  measurement: Measurement;
  station: StationSummary;
  /** The position of `measurement` among the readings under the tap. */
  index: number;
  count: number;
  onSelectIndex: (index: number) => void;
  onClose: () => void;
}

/** Shows a tapped reading. It leaves the net usable, and steps through overlapping points. */
export function ReadingSheet(props: ReadingSheetProps): ReactElement {
  const { measurement, station, index, count, onSelectIndex } = props;
  const notation = useSettings((settings) => settings.attitudeNotation);
  const notationLabel =
    measurement.kind === "plane" ? NOTATION_LABELS[notation] : LINE_NOTATION_LABEL;
  const position = count > 1 ? ` · ${index + 1} of ${formatInteger(count)} near this point` : "";

  return (
    <Sheet
      title={formatAttitude(measurement, notation)}
      subtitle={notationLabel + position}
      backdrop="none"
      onClose={props.onClose}
      footer={
        <>
          {count > 1 && (
            <>
              <IconButton
                variant="filled"
                icon="chevron-back"
                accessibilityLabel="Previous reading"
                onPress={() => onSelectIndex((index + count - 1) % count)}
              />
              <IconButton
                variant="filled"
                icon="chevron-forward"
                accessibilityLabel="Next reading"
                onPress={() => onSelectIndex((index + 1) % count)}
              />
            </>
          )}
          <Button
            label="Open station"
            onPress={() => router.navigate(`/station/${station.id}`)}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<StructureSymbol attitude={measurement} />}
          title={formatStructureName(measurement)}
          subtitle={[station.code, station.name].filter(Boolean).join(" ")}
        >
          <MeasurementWarnings measurement={measurement} />
        </ListRow>
      </ListCard>
    </Sheet>
  );
}
