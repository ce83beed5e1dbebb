import { getBuiltInTileLayer, type TileLayer, urlTemplateSchema } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { setTemplateOverride } from "../../stores/mapPreferences";
import { Button, FormSheet, Notice } from "../ui";
import { TemplateField } from "./TemplateField";
import { TestTileCard } from "./TestTileCard";

interface LayerAddressSheetProps {
  /** A built-in layer, with its current address. */
  layer: TileLayer;
  onClose: () => void;
}

export function LayerAddressSheet({ layer, onClose }: LayerAddressSheetProps): ReactElement {
  const originalTemplate = getBuiltInTileLayer(layer.id).urlTemplate;
  const [text, setText] = useState(layer.urlTemplate);
  const [showsError, setShowsError] = useState(false);
  const parseResult = urlTemplateSchema.safeParse(text);
  const hasChanges = text !== layer.urlTemplate;

  function validateLayer(): TileLayer | null {
    setShowsError(true);
    return parseResult.success ? { ...layer, urlTemplate: parseResult.data } : null;
  }

  function saveAddress(urlTemplate: string): void {
    setTemplateOverride(layer.id, urlTemplate === originalTemplate ? null : urlTemplate);
    onClose();
  }

  return (
    <FormSheet
      title={layer.name}
      subtitle={`${layer.format === "mvt" ? "Vector" : "Image"} tiles · zoom ${layer.minZoom} to ${layer.maxZoom}`}
      submitLabel="Save"
      hasChanges={hasChanges}
      onSubmit={() => {
        const validLayer = validateLayer();
        if (validLayer) saveAddress(validLayer.urlTemplate);
      }}
      onClose={onClose}
      secondaryAction={
        layer.urlTemplate !== originalTemplate && (
          <Button variant="secondary" label="Reset" onPress={() => saveAddress(originalTemplate)} />
        )
      }
    >
      <TemplateField
        value={text}
        onChangeText={setText}
        error={showsError ? parseResult.error?.issues[0]?.message : undefined}
      />
      {hasChanges && (
        <Notice message="Areas saved from the current address are not shown under a new one." />
      )}
      <TestTileCard key={text} getLayer={validateLayer} />
    </FormSheet>
  );
}
