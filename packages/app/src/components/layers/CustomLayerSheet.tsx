import { buildCustomTileLayer, type CustomLayer, customLayerSchema } from "@pendage/map";
import { parseDecimal } from "@pendage/shared";
import isDeepEqual from "fast-deep-equal";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { useServices } from "../../providers/ServicesContext";
import { deleteCustomLayer, saveCustomLayer } from "../../stores/mapPreferences";
import { ConfirmSheet, FormSheet, IconButton, LAYOUT, TextField } from "../ui";
import { TemplateField } from "./TemplateField";
import { TestTileCard } from "./TestTileCard";

type FormValues = Record<Exclude<keyof CustomLayer, "id">, string>;

const NEW_LAYER = { name: "", urlTemplate: "", minZoom: 0, maxZoom: 18, creditText: "" };

function getFormValues(layer: Omit<CustomLayer, "id">): FormValues {
  const { name, urlTemplate, creditText, minZoom, maxZoom } = layer;
  return { name, urlTemplate, creditText, minZoom: String(minZoom), maxZoom: String(maxZoom) };
}

interface CustomLayerSheetProps {
  /** The layer to edit. Without it the sheet adds one. */
  layer?: CustomLayer;
  onClose: () => void;
}

export function CustomLayerSheet({ layer, onClose }: CustomLayerSheetProps): ReactElement {
  const { notebook } = useServices();
  const [id] = useState(() => layer?.id ?? `custom-${notebook.database.generateId()}`);
  const initialValues = getFormValues(layer ?? NEW_LAYER);
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const parseResult = customLayerSchema.safeParse({
    ...values,
    id,
    minZoom: parseDecimal(values.minZoom),
    maxZoom: parseDecimal(values.maxZoom),
  });
  const errors =
    showsErrors && parseResult.error ? z.flattenError(parseResult.error).fieldErrors : {};
  const getFieldProps = (
    field: keyof FormValues,
  ): { value: string; error?: string; onChangeText: (text: string) => void } => ({
    value: values[field],
    error: errors[field]?.[0],
    onChangeText: (text) => setValues((current) => ({ ...current, [field]: text })),
  });

  function validateLayer(): CustomLayer | null {
    setShowsErrors(true);
    return parseResult.data ?? null;
  }

  function submitLayer(): void {
    const validLayer = validateLayer();
    if (!validLayer) return;
    saveCustomLayer(validLayer);
    onClose();
  }

  if (layer && isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={`Delete ${layer.name}?`}
        message="Its saved tiles stay on the phone until you delete them in Offline areas."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          deleteCustomLayer(id);
          onClose();
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <FormSheet
      title={layer ? "Edit layer" : "Add your own layer"}
      submitLabel={layer ? "Save" : "Add layer"}
      hasChanges={!isDeepEqual(values, initialValues)}
      onSubmit={submitLayer}
      onClose={onClose}
      secondaryAction={
        layer && (
          <IconButton
            variant="filled"
            icon="trash-outline"
            color="error"
            accessibilityLabel="Delete layer"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    >
      <TextField label="Name" {...getFieldProps("name")} />
      <TemplateField {...getFieldProps("urlTemplate")} />
      <View style={LAYOUT.columns}>
        <TextField
          label="First zoom"
          inputMode="numeric"
          containerStyle={LAYOUT.fill}
          {...getFieldProps("minZoom")}
        />
        <TextField
          label="Last zoom"
          inputMode="numeric"
          containerStyle={LAYOUT.fill}
          {...getFieldProps("maxZoom")}
        />
      </View>
      <TextField
        label="Credit (optional)"
        placeholder="© Publisher"
        {...getFieldProps("creditText")}
      />
      <TestTileCard
        key={values.urlTemplate}
        getLayer={() => {
          const validLayer = validateLayer();
          return validLayer && buildCustomTileLayer(validLayer);
        }}
      />
    </FormSheet>
  );
}
