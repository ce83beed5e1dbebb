import { findMapUnit, type MapUnit } from "@pendage/map";
import { useEffect, useState } from "react";
import { useServices } from "../../providers/ServicesContext";

/** Returns the unit that the saved world geology tiles show at a position. It makes no request. */
export function useMappedUnit(lat: number | null, lon: number | null): MapUnit | null {
  const { tileSource } = useServices();
  const [mappedUnit, setMappedUnit] = useState<MapUnit | null>(null);

  useEffect(() => {
    if (lat === null || lon === null) return;
    let isCancelled = false;
    void findMapUnit(tileSource, { lat, lon }, { storedOnly: true }).then((lookup) => {
      if (!isCancelled) setMappedUnit(lookup.status === "found" ? lookup.unit : null);
    });
    return () => {
      isCancelled = true;
    };
  }, [tileSource, lat, lon]);

  return lat === null ? null : mappedUnit;
}
