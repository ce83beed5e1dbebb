import type { ReactElement } from "react";
import { useStationFields } from "../../../hooks/useStationFields";
import { useServices } from "../../../providers/ServicesContext";
import { importPhotos } from "../../../services/addPhotos";
import { Button, MissingRecordScreen, navigateBack } from "../../ui";
import { CameraGate } from "./CameraGate";
import { CaptureView } from "./CaptureView";

export function CameraScreen({ stationId }: { stationId: string }): ReactElement {
  const services = useServices();
  const station = useStationFields(stationId, ["code"]);
  if (!station) return <MissingRecordScreen noun="station" />;

  function importFromLibrary(): void {
    navigateBack();
    void importPhotos(services, stationId);
  }

  return (
    <CameraGate
      title="Camera"
      purpose="photograph outcrops and samples"
      alternative={
        <Button variant="link" label="Import from library" onPress={importFromLibrary} />
      }
    >
      {(onError) => (
        <CaptureView stationId={stationId} stationCode={station.code} onError={onError} />
      )}
    </CameraGate>
  );
}
