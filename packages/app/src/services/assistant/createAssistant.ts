import { formatAssistantFields, formatAssistantInstructions } from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { z } from "zod";
import {
  AssistantError,
  type Assistant,
  type AssistantCredentials,
  type AssistantForm,
} from "../Assistant";
import type { SecretStore } from "../SecretStore";
import { requestCompletion, type ChatMessage } from "./chatCompletions";
import { createProfile, credentialsSchema, endpointSchema, getHost } from "./credentials";

/** One entry holds the key with its endpoint, so the key cannot be paired with another host. */
const SECRET_NAME = "assistantCredentials";

export interface AssistantDependencies {
  secretStore: SecretStore;
  fetch: typeof globalThis.fetch;
}

function createUserMessage(text: string, photoJpeg?: Uint8Array): ChatMessage {
  if (!photoJpeg) return { role: "user", content: text };
  const url = `data:image/jpeg;base64,${fromByteArray(photoJpeg)}`;
  return {
    role: "user",
    content: [
      { type: "text", text },
      { type: "image_url", image_url: { url } },
    ],
  };
}

export function createAssistant({ secretStore, fetch }: AssistantDependencies): Assistant {
  async function readCredentials(): Promise<AssistantCredentials | null> {
    const secret = await secretStore.getSecret(SECRET_NAME);
    return secret === null ? null : credentialsSchema.parse(JSON.parse(secret));
  }

  /** Returns the typed key, else the saved key if `form` names the host that it was saved for. */
  async function selectKey(form: AssistantForm): Promise<string> {
    if (form.key.trim()) return form.key;
    const saved = await readCredentials();
    const { data: endpoint } = endpointSchema.safeParse(form.endpoint);
    return saved && endpoint && getHost(endpoint) === getHost(saved.endpoint) ? saved.key : "";
  }

  async function sendMessages(messages: ChatMessage[], signal?: AbortSignal): Promise<string> {
    const credentials = await readCredentials();
    if (!credentials) throw new AssistantError("notConfigured");
    return requestCompletion(fetch, { credentials, messages, signal });
  }

  return {
    async getProfile() {
      const credentials = await readCredentials();
      return credentials && createProfile(credentials);
    },
    async saveCredentials(form) {
      const result = credentialsSchema.safeParse({ ...form, key: await selectKey(form) });
      if (!result.success) {
        const { endpoint, model, key } = z.flattenError(result.error).fieldErrors;
        return { endpoint: endpoint?.[0], model: model?.[0], key: key?.[0] };
      }
      await secretStore.setSecret(SECRET_NAME, JSON.stringify(result.data));
      return null;
    },
    deleteCredentials: () => secretStore.deleteSecret(SECRET_NAME),
    async testConnection() {
      await sendMessages([createUserMessage("Reply with OK.")]);
    },
    run: (kind, fields, photoJpeg, signal) =>
      sendMessages(
        [
          { role: "system", content: formatAssistantInstructions(kind) },
          createUserMessage(formatAssistantFields(fields), photoJpeg),
        ],
        signal,
      ),
  };
}
