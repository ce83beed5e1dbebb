import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../providers/ServicesContext";
import { Button, LAYOUT, Notice } from "../ui";

interface DownloadLanguageButtonProps {
  locale: string;
  /** The system may only have scheduled the download, so the caller reads the status again. */
  onRequested: () => void;
}

export function DownloadLanguageButton({
  locale,
  onRequested,
}: DownloadLanguageButtonProps): ReactElement {
  const { localModel } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<"idle" | "downloading" | "scheduled" | "failed">("idle");

  async function downloadLanguage(): Promise<void> {
    setStatus("downloading");
    try {
      await localModel.downloadDictationLanguage(locale);
      setStatus("scheduled");
      onRequested();
    } catch (error) {
      console.warn(`Download of dictation locale ${locale} failed`, error);
      setStatus("failed");
    }
  }

  return (
    <View style={LAYOUT.stack}>
      <Button
        icon={isOnline ? "download-outline" : "cloud-offline-outline"}
        label={isOnline ? "Download language" : "Needs connection"}
        isDisabled={!isOnline}
        isBusy={status === "downloading"}
        onPress={() => void downloadLanguage()}
      />
      {status === "scheduled" && (
        <Notice message="The phone downloads it in the background, usually on Wi-Fi. Come back in a few minutes." />
      )}
      {status === "failed" && (
        <Notice
          tone="error"
          message="The phone could not download the language. Try again on Wi-Fi."
        />
      )}
    </View>
  );
}
