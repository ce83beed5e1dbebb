import type { AssistantField, AssistantKind, Photo } from "@pendage/shared";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../providers/ServicesContext";
import { UnreadableImageError } from "../../services/storePhoto";
import { describeAssistantError, type FailureMessage } from "./assistantMessages";

export const UPLOAD_MAX_SIDE = 1024;

type RequestState =
  | { phase: "preview" | "sending" }
  | { phase: "failed"; failure: FailureMessage }
  | { phase: "answered"; reply: string };

interface AssistantRequest {
  state: RequestState;
  sendRequest(fields: AssistantField[], photo: Photo | undefined): Promise<void>;
  /** Aborts a running request and returns to the preview. */
  resetRequest(): void;
}

export function useAssistantRequest(kind: AssistantKind): AssistantRequest {
  const { assistant, fileStore, imageProcessor } = useServices();
  const [state, setState] = useState<RequestState>({ phase: "preview" });
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  /** Encoding again drops the EXIF block, with its position and time. */
  async function encodePhoto(photo: Photo): Promise<Uint8Array> {
    const uri = fileStore.getUri(photo.filePath);
    const image = await imageProcessor
      .encodeJpeg(uri, { maxSide: UPLOAD_MAX_SIDE })
      .catch((cause: unknown) => {
        throw new UnreadableImageError(`Cannot decode ${photo.filePath}`, { cause });
      });
    return image.bytes;
  }

  async function sendRequest(fields: AssistantField[], photo: Photo | undefined): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState({ phase: "sending" });
    try {
      const reply = await assistant.run(kind, fields, photo && (await encodePhoto(photo)), signal);
      if (!signal.aborted) setState({ phase: "answered", reply });
    } catch (error) {
      if (!signal.aborted) setState({ phase: "failed", failure: describeAssistantError(error) });
    }
  }

  function resetRequest(): void {
    controller.current?.abort();
    setState({ phase: "preview" });
  }

  return { state, sendRequest, resetRequest };
}
