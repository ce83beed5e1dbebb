import type { Photo } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { updatePhoto } from "../../../db/photoRepository";
import { useWrite } from "../../../hooks/useWrite";
import { MIN_TOUCH_SIZE } from "../../../theme";
import { FormSheet, Icon, LAYOUT, Text, TextField, Touchable } from "../../ui";

/** Shows the caption of a photo, and edits it in a sheet. */
export function CaptionField({ photo }: { photo: Pick<Photo, "id" | "caption"> }): ReactElement {
  const write = useWrite();
  const [draft, setDraft] = useState<string | null>(null);

  function saveCaption(caption: string): void {
    const result = write((database) =>
      updatePhoto(database, photo.id, { caption: caption.trim() }),
    );
    if (result.success) setDraft(null);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={photo.caption ? `Edit caption: ${photo.caption}` : "Add a caption"}
        onPress={() => setDraft(photo.caption)}
        style={[LAYOUT.row, styles.row]}
      >
        <Text
          color={photo.caption ? "onSurface" : "onSurfaceVariant"}
          numberOfLines={3}
          style={LAYOUT.fill}
        >
          {photo.caption || "Add a caption"}
        </Text>
        <Icon name="create-outline" size={20} color="onSurfaceVariant" />
      </Touchable>
      {draft !== null && (
        <FormSheet
          title="Edit caption"
          submitLabel="Save caption"
          hasChanges={draft !== photo.caption}
          onSubmit={() => saveCaption(draft)}
          onClose={() => setDraft(null)}
        >
          <TextField
            label="Caption"
            isLabelHidden
            placeholder="What it shows, the direction of view, the scale"
            multiline
            autoFocus
            value={draft}
            onChangeText={setDraft}
          />
        </FormSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
