import { useState, type ReactElement } from "react";
import { updateStation } from "../../db/stationRepository";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { updateStationAddress } from "../../services/updateStationAddress";
import { FormSheet, TextField } from "../ui";

interface AddressSheetProps {
  stationId: string;
  address: string;
  onClose: () => void;
}

export function AddressSheet({ stationId, address, onClose }: AddressSheetProps): ReactElement {
  const services = useServices();
  const write = useWrite();
  const [initialText] = useState(address);
  const [text, setText] = useState(address);
  const hasChanges = text !== initialText;

  function saveAddress(): void {
    if (hasChanges) {
      const typedAddress = text.trim() || null;
      const changes = { address: typedAddress, isAddressManual: typedAddress !== null };
      if (!write((database) => updateStation(database, stationId, changes)).success) return;
    }
    void updateStationAddress(services, stationId);
    onClose();
  }

  return (
    <FormSheet
      title="Address"
      submitLabel="Save address"
      hasChanges={hasChanges}
      onSubmit={saveAddress}
      onClose={onClose}
    >
      <TextField
        label="Address or locality"
        hint="What you type is never replaced. Leave it empty to use the nearest town."
        autoFocus
        multiline
        value={text}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
