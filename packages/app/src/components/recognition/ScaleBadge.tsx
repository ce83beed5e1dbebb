import type { Photo } from "@pendage/shared";
import type { ReactElement } from "react";
import { updatePhoto } from "../../db/photoRepository";
import { useWrite } from "../../hooks/useWrite";
import { SPACE } from "../../theme";
import { Badge, LAYOUT, Touchable } from "../ui";

/** Extends the 24-point pill to a 48-point touch target. */
const HIT_SLOP = { top: SPACE.md, bottom: SPACE.md };

interface ScaleBadgeProps {
  photo: Pick<Photo, "id" | "hasScale" | "isScaleWarningDismissed">;
}

/** Shown only after a check that found no scale, until the user dismisses it. */
export function ScaleBadge({ photo }: ScaleBadgeProps): ReactElement | null {
  const write = useWrite();
  if (photo.hasScale !== false || photo.isScaleWarningDismissed) return null;
  return (
    <Touchable
      accessibilityLabel="No scale, dismiss"
      hitSlop={HIT_SLOP}
      onPress={() =>
        write((database) => updatePhoto(database, photo.id, { isScaleWarningDismissed: true }))
      }
      style={LAYOUT.shrink}
    >
      <Badge tone="warning" icon="close" label="No scale" />
    </Touchable>
  );
}
