import { selectSuggestions } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { findPhoto, updatePhoto } from "../../db/photoRepository";
import { useQuery } from "../../hooks/useQuery";
import { useStationFields } from "../../hooks/useStationFields";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { enqueuePhotoAnalysis } from "../../services/photoAnalysis";
import { usePhotoAnalysisStore } from "../../stores/photoAnalysisStore";
import { LAYOUT, ListCard, ListRow, Notice } from "../ui";
import { SuggestionSheet } from "./SuggestionSheet";

/** The result of the scale check, and a summary of the identification that opens its sheet. */
export function PhotoSuggestions({ photoId }: { photoId: string }): ReactElement | null {
  const services = useServices();
  const write = useWrite();
  const photo = useQuery(findPhoto, photoId);
  const station = useStationFields(photo?.stationId ?? "", ["hclTest", "rockType"]);
  const isPending = usePhotoAnalysisStore((state) => state.pendingPhotoIds.includes(photoId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!photo || !station) return null;

  if (photo.hasScale === null) {
    return isPending ? (
      <ListCard>
        <ListRow
          leading={<ActivityIndicator size={22} />}
          title="Checking the photo"
          subtitle="On this phone. Nothing is sent."
        />
      </ListCard>
    ) : (
      <Notice
        message="This photo has not been checked for a scale or identified."
        action={{ label: "Check now", onPress: () => enqueuePhotoAnalysis(services, photoId) }}
      />
    );
  }

  const rockNames = selectSuggestions(photo.aiLabels, "rock", station.hclTest)
    .filter(({ decision }) => decision !== "rejected")
    .map(({ label }) => label);
  return (
    <View style={LAYOUT.stack}>
      {!photo.hasScale && !photo.isScaleWarningDismissed && (
        <Notice
          tone="warning"
          message="No scale. A coin, pen or hammer in the frame shows the size."
          action={{
            label: "Dismiss",
            onPress: () =>
              write((database) =>
                updatePhoto(database, photoId, { isScaleWarningDismissed: true }),
              ),
          }}
        />
      )}
      {photo.aiLabels.length > 0 && (
        <ListCard>
          <ListRow
            icon="search-outline"
            title="Looks like"
            subtitle={rockNames.join(", ") || "See minerals and fossils"}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      {isSheetOpen && (
        <SuggestionSheet photo={photo} station={station} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
