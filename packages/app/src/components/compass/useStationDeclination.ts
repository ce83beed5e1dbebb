import { hasCoordinates, type MagneticContext, type Station } from "@pendage/shared";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useDeclination } from "../../hooks/useDeclination";

/** Returns the declination at the station's position, or else at the current fix. */
export function useStationDeclination(station: Station): MagneticContext {
  const stationPosition = hasCoordinates(station) ? station : null;
  const { fix } = useCurrentPosition({
    isEnabled: stationPosition === null,
    shouldRequestPermission: false,
  });
  return useDeclination(stationPosition ?? fix);
}
