import {
  describeMapScale,
  listLegendUnits,
  LITHOLOGY_LEGEND,
  type Bounds,
  type MapUnit,
  type UnitSearchResult,
} from "@pendage/map";
import { formatCount } from "@pendage/shared";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../theme";
import { Button, ListCard, ListRow, Section, Sheet, Text } from "../ui";
import { MissingUnitsNotice } from "./MissingUnitsNotice";
import { UnitCredit } from "./UnitCredit";
import { useWorldGeologyRead, type WorldGeologyRead } from "./useWorldGeologyRead";

/** A continental view holds several hundred units, which are rendered a page at a time. */
const PAGE_SIZE = 50;

interface LegendSheetProps {
  /** The view to describe. It is read once, when the sheet opens. */
  bounds: Bounds;
  tileZoom: number;
  showsLithology: boolean;
  onClose: () => void;
}

function Swatch({ colorHex }: { colorHex: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.swatch, { backgroundColor: colorHex, borderColor: colors.outlineVariant }]}
    />
  );
}

function UnitList({ units }: { units: readonly MapUnit[] }): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>
        {units.slice(0, rowCount).map((unit) => (
          <ListRow
            key={unit.id}
            leading={<Swatch colorHex={unit.colorHex} />}
            title={unit.name}
            subtitle={[unit.ageLabel || "Age not given", unit.lithology]
              .filter(Boolean)
              .join(" · ")}
          />
        ))}
      </ListCard>
      {units.length > rowCount && (
        <Button
          variant="secondary"
          label="Show older units"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Lists the world geology units in view by age, and the classes of the French lithology map. */
export function LegendSheet({
  bounds,
  tileZoom,
  showsLithology,
  onClose,
}: LegendSheetProps): ReactElement {
  const [view] = useState({ bounds, tileZoom });
  const readUnits = useCallback<WorldGeologyRead<UnitSearchResult>>(
    (tileSource, options) => listLegendUnits(tileSource, view.bounds, view.tileZoom, options),
    [view],
  );
  const { data: result, retry } = useWorldGeologyRead(readUnits);

  return (
    <Sheet title="Legend" backdrop="clear" maxHeightFraction={0.66} onClose={onClose}>
      {showsLithology && (
        <Section title="Lithology of France" note="© BRGM">
          <ListCard>
            {LITHOLOGY_LEGEND.map(({ name, nameFr, colorHex }) => (
              <ListRow
                key={name}
                leading={<Swatch colorHex={colorHex} />}
                title={name}
                subtitle={nameFr}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {result?.status === "found" ? (
        <Section
          title="World geology"
          note={`${formatCount(result.units.length, "unit")}, youngest first`}
        >
          <Text variant="caption" color="onSurfaceVariant">
            {describeMapScale(result.tileZoom)}. Other geological maps use their own colours.
          </Text>
          <UnitList units={result.units} />
          <UnitCredit />
        </Section>
      ) : (
        <Section title="World geology">
          <MissingUnitsNotice status={result?.status ?? "loading"} onRetry={retry} />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 40, height: 32, borderWidth: 1, borderRadius: RADIUS.small },
});
