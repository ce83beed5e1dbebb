import type { Photo } from "@pendage/shared";
import { useEffect, useState, type ReactElement } from "react";
import { findPhoto } from "../../../db/photoRepository";
import { useAnnotation } from "../../../hooks/useAnnotation";
import { useServices } from "../../../providers/ServicesContext";
import { deleteBlankSketchPage } from "../../../services/storePhoto";
import { Button, EmptyState, MissingRecordScreen, Screen } from "../../ui";
import { DarkThemeScope } from "../DarkThemeScope";
import { AnnotationEditor } from "./AnnotationEditor";

function AnnotationLoader({ photo }: { photo: Photo }): ReactElement {
  const { status, shapes } = useAnnotation(photo);
  const [isReplacing, setIsReplacing] = useState(false);
  const title = photo.kind === "sketch" ? "Sketch" : "Annotate";

  if (status === "loading") return <Screen title={title}>{null}</Screen>;
  if (status === "unreadable" && !isReplacing) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration="fault"
          title="This sketch cannot be opened"
          message="Its file is missing or damaged. Restore a backup that holds it, or draw a new one in its place."
        >
          <Button label="Draw a new sketch" onPress={() => setIsReplacing(true)} />
        </EmptyState>
      </Screen>
    );
  }
  return <AnnotationEditor title={title} photo={photo} initialShapes={shapes} />;
}

export function AnnotateScreen({ photoId }: { photoId: string }): ReactElement {
  const services = useServices();
  // Read once: the editor owns the sketch, and its own writes must not reload it.
  const [photo] = useState(() => findPhoto(services.notebook.database, photoId));

  useEffect(() => () => void deleteBlankSketchPage(services, photoId), [services, photoId]);

  if (!photo) return <MissingRecordScreen noun="photo" />;
  return (
    <DarkThemeScope>
      <AnnotationLoader photo={photo} />
    </DarkThemeScope>
  );
}
