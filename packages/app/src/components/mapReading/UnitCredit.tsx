import { WORLD_GEOLOGY_TILE_LAYER } from "@pendage/map";
import { CHART_VERSION } from "@pendage/shared";
import type { ReactElement } from "react";
import { Text } from "../ui";

export function UnitCredit(): ReactElement {
  return (
    <Text variant="badge" weight="medium" color="onSurfaceVariant">
      World geology {WORLD_GEOLOGY_TILE_LAYER.credit.text}. Ages from the {CHART_VERSION} chart of
      the International Commission on Stratigraphy. Both CC BY 4.0.
    </Text>
  );
}
