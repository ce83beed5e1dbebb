import { useState, type ReactElement, type ReactNode } from "react";
import { useCameraPermission } from "../../../hooks/useCameraPermission";
import { useServices } from "../../../providers/ServicesContext";
import { Button, EmptyState, Screen } from "../../ui";
import { DarkThemeScope } from "../DarkThemeScope";

interface CameraGateProps {
  title: string;
  /** Completes "Pendage uses the camera to …". */
  purpose: string;
  /** A way to go on without the camera. */
  alternative?: ReactNode;
  /** Renders the screen once access is granted. It passes `onError` to the camera preview. */
  children: (onError: (error: Error) => void) => ReactElement;
}

/** Asks for the camera, and explains a refusal or a camera that does not start. */
export function CameraGate({
  title,
  purpose,
  alternative,
  children,
}: CameraGateProps): ReactElement {
  const { system } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  function reportError(error: Error): void {
    console.warn("Camera preview failed to start", error);
    setHasFailed(true);
  }

  if (permission === null) {
    return (
      <DarkThemeScope>
        <Screen title={title}>{null}</Screen>
      </DarkThemeScope>
    );
  }
  if (permission !== "granted") {
    const canPrompt = permission !== "blocked";
    return (
      <Screen title={title}>
        <EmptyState
          illustration="camera"
          title="Camera access is off"
          message={`Pendage uses the camera to ${purpose}. Allow it in your phone’s Settings.`}
        >
          {canPrompt && <Button label="Allow camera" onPress={requestPermission} />}
          <Button
            variant={canPrompt ? "link" : "primary"}
            label="Open Settings"
            onPress={() => void system.openSettings()}
          />
          {alternative}
        </EmptyState>
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration="camera"
          title="The camera did not start"
          message="Another app may be using it. Close that app, then try again."
        >
          <Button label="Try again" onPress={() => setHasFailed(false)} />
          {alternative}
        </EmptyState>
      </Screen>
    );
  }
  return <DarkThemeScope>{children(reportError)}</DarkThemeScope>;
}
