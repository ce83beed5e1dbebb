import {
  ASSISTANT_KIND_LABELS,
  formatCount,
  formatStationTitle,
  listAssistantFields,
  type AssistantKind,
  type AssistantSource,
  type Photo,
} from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import type { Database } from "../../db/database";
import { listFossils } from "../../db/fossilRepository";
import { listStationMeasurements } from "../../db/measurementRepository";
import { listMinerals } from "../../db/mineralRepository";
import { listStationPhotos } from "../../db/photoRepository";
import { findStation } from "../../db/stationRepository";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useQuery } from "../../hooks/useQuery";
import {
  Button,
  EmptyState,
  LAYOUT,
  MissingRecordScreen,
  Notice,
  Screen,
  navigateBack,
} from "../ui";
import { AssistantReplyScreen } from "./AssistantReplyScreen";
import { FailureCard } from "./FailureCard";
import { FieldChecklist } from "./FieldChecklist";
import { PhotoSelector } from "./PhotoSelector";
import { useAssistantProfile } from "./useAssistantProfile";
import { useAssistantRequest } from "./useAssistantRequest";

function findAssistantSource(
  database: Database,
  stationId: string,
): (AssistantSource & { photos: Photo[] }) | null {
  const station = findStation(database, stationId);
  return (
    station && {
      station,
      minerals: listMinerals(database, stationId),
      fossils: listFossils(database, stationId),
      measurements: listStationMeasurements(database, stationId),
      photos: listStationPhotos(database, stationId).filter(({ kind }) => kind === "photo"),
    }
  );
}

function openAssistantSettings(): void {
  router.push("/settings/assistant");
}

interface AssistantScreenProps {
  stationId: string;
  kind: AssistantKind;
}

/** Previews what a request holds, sends it on Confirm, then shows the reply. */
export function AssistantScreen({ stationId, kind }: AssistantScreenProps): ReactElement {
  const source = useQuery(findAssistantSource, stationId);
  const { status, profile } = useAssistantProfile();
  const isOnline = useIsOnline();
  const { state, sendRequest, resetRequest } = useAssistantRequest(kind);
  const [excludedLabels, setExcludedLabels] = useState<string[]>([]);
  const [photoId, setPhotoId] = useState<string | null>(null);
  if (!source) return <MissingRecordScreen noun="station" />;

  const header = {
    title: ASSISTANT_KIND_LABELS[kind],
    subtitle: formatStationTitle(source.station),
  };
  const fields = listAssistantFields(source);
  if (state.phase === "answered") {
    return (
      <AssistantReplyScreen {...header} stationId={stationId} kind={kind} reply={state.reply} />
    );
  }
  if (!profile) {
    return (
      <Screen {...header}>
        {status !== "loading" && (
          <EmptyState
            illustration="strata"
            title="No key saved"
            message="The assistant is off until you save your own API key."
          >
            <Button label="Set up" onPress={openAssistantSettings} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  if (fields.length === 0 && source.photos.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          illustration="hammer"
          title="Nothing to send yet"
          message="Record a rock type, a few notes or a photo first."
        >
          <Button label="Back to the station" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const isSending = state.phase === "sending";
  const selectedFields = fields.filter(({ label }) => !excludedLabels.includes(label));
  const photo = source.photos.find(({ id }) => id === photoId);
  const summary = `${formatCount(selectedFields.length, "field")}${photo ? " and 1 photo" : ""}`;
  const confirmLabel = state.phase === "failed" ? "Try again" : "Confirm";
  const onlineLabel = isSending ? "Waiting…" : confirmLabel;
  return (
    <Screen
      // A new key scrolls back to the top, where the failure is shown.
      key={String(state.phase === "failed")}
      {...header}
      footer={
        <>
          {isSending && <Button variant="secondary" label="Cancel" onPress={resetRequest} />}
          <Button
            label={isOnline ? onlineLabel : "Needs connection"}
            isBusy={isSending}
            isDisabled={!isOnline || (selectedFields.length === 0 && !photo)}
            onPress={() => void sendRequest(selectedFields, photo)}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      {state.phase === "failed" && (
        <FailureCard failure={state.failure}>
          {state.failure.needsSettings && (
            <Button
              variant="secondary"
              label="Assistant settings"
              onPress={openAssistantSettings}
            />
          )}
        </FailureCard>
      )}
      <Notice
        icon="cloud-upload-outline"
        message={
          isSending
            ? `Sending ${summary} to ${profile.host}.`
            : `${summary} will go to ${profile.host} when you confirm, and nothing else from your notebook.`
        }
      />
      {fields.length > 0 && (
        <FieldChecklist
          fields={fields}
          excludedLabels={excludedLabels}
          isDisabled={isSending}
          onChange={setExcludedLabels}
        />
      )}
      {source.photos.length > 0 && (
        <PhotoSelector
          photos={source.photos}
          photoId={photoId}
          isDisabled={isSending}
          onChange={setPhotoId}
        />
      )}
    </Screen>
  );
}
