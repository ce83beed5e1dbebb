import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useServices } from "../../providers/ServicesContext";
import type { AssistantProfile } from "../../services/Assistant";

interface ProfileState {
  status: "loading" | "loaded" | "unreadable";
  profile: AssistantProfile | null;
}

/** Reads the saved provider each time the screen is focused. */
export function useAssistantProfile(): ProfileState & { reloadProfile: () => Promise<void> } {
  const { assistant } = useServices();
  const [state, setState] = useState<ProfileState>({ status: "loading", profile: null });

  const reloadProfile = useCallback(async () => {
    try {
      setState({ status: "loaded", profile: await assistant.getProfile() });
    } catch {
      // The error is not logged: a parse error quotes the stored text, which holds the key.
      setState({ status: "unreadable", profile: null });
    }
  }, [assistant]);

  useFocusEffect(useCallback(() => void reloadProfile(), [reloadProfile]));
  return { ...state, reloadProfile };
}
