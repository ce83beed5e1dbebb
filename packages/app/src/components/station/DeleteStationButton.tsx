import { useState, type ReactElement } from "react";
import { deleteStation } from "../../db/stationRepository";
import { useDeleteWithFiles } from "../../hooks/useDeleteWithFiles";
import { Button, ConfirmSheet, navigateBack } from "../ui";

interface DeleteStationButtonProps {
  stationId: string;
  code: string;
}

export function DeleteStationButton({ stationId, code }: DeleteStationButtonProps): ReactElement {
  const deleteWithFiles = useDeleteWithFiles();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructiveLink"
        icon="trash-outline"
        label="Delete station"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${code}?`}
          message="Its measurements, description, samples, notes and photos are deleted with it. This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            if (deleteWithFiles((database) => deleteStation(database, stationId))) navigateBack();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
