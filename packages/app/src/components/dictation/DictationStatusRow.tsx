import { useCallback, useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useServices } from "../../providers/ServicesContext";
import type { DictationStatus } from "../../services/SpeechRecognizer";
import { SPACE } from "../../theme";
import { Badge, ListRow } from "../ui";
import { UNAVAILABLE_MESSAGES } from "./dictationMessages";
import { DownloadLanguageButton } from "./DownloadLanguageButton";

const ROW_PROPS = { icon: "mic-outline", title: "Dictation" } as const;

/** Says whether dictation is ready. It is read again on each return from the phone's Settings. */
export function DictationStatusRow(): ReactElement {
  const { localModel } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<DictationStatus | "loading" | "failed">("loading");

  const refreshStatus = useCallback(() => {
    localModel.getDictationStatus().then(setStatus, (error: unknown) => {
      console.warn("getDictationStatus failed", error);
      setStatus("failed");
    });
  }, [localModel]);

  useEffect(() => {
    if (isAppActive) refreshStatus();
  }, [isAppActive, refreshStatus]);

  if (status === "loading") return <ListRow {...ROW_PROPS} subtitle="Checking…" />;
  if (status === "failed") {
    return (
      <ListRow
        {...ROW_PROPS}
        subtitle="The speech service did not answer. Tap to check again."
        onPress={refreshStatus}
      />
    );
  }
  if (status.availability === "ready") {
    return (
      <ListRow
        {...ROW_PROPS}
        subtitle={`Works offline · ${status.locale}`}
        trailing={<Badge tone="success" label="Ready" />}
      />
    );
  }
  const { title, message } = UNAVAILABLE_MESSAGES[status.availability];
  return (
    <ListRow {...ROW_PROPS} subtitle={`${title}. ${message}`}>
      {status.availability === "languageDownloadable" && (
        <View style={{ marginTop: SPACE.sm }}>
          <DownloadLanguageButton locale={status.locale} onRequested={refreshStatus} />
        </View>
      )}
    </ListRow>
  );
}
