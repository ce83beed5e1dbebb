import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStationFields } from "../../hooks/useStationFields";
import { MIN_TOUCH_SIZE, SPACE } from "../../theme";
import { Icon, LAYOUT, Text, Touchable } from "../ui";
import { AddressSheet } from "./AddressSheet";

/** The address line of the position card. */
export function AddressLine({ stationId }: { stationId: string }): ReactElement {
  const address = useStationFields(stationId, ["address"])?.address ?? "";
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={address ? `Edit address: ${address}` : "Add an address"}
        onPress={() => setIsEditing(true)}
        style={[LAYOUT.row, styles.line]}
      >
        <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.shrink}>
          {address || "Add an address"}
        </Text>
        <Icon name="create-outline" size={16} color="onSurfaceVariant" />
      </Touchable>
      {isEditing && (
        <AddressSheet stationId={stationId} address={address} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-height touch target inside the gaps of the card.
  line: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm, marginVertical: -SPACE.sm },
});
