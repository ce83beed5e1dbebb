import { z } from "zod";
import { AssistantError, type AssistantCredentials, type AssistantFailure } from "../Assistant";

const REQUEST_TIMEOUT_MS = 30_000;

type ContentPart =
  { type: "text"; text: string } | { type: "image_url"; image_url: { url: string } };

export interface ChatMessage {
  role: "system" | "user";
  content: string | ContentPart[];
}

export interface ChatRequest {
  credentials: AssistantCredentials;
  messages: ChatMessage[];
  signal?: AbortSignal;
}

/** Providers return the text either as a string or as a list of typed parts. */
const contentSchema = z.union([
  z.string(),
  z
    .array(z.object({ text: z.string().default("") }))
    .transform((parts) => parts.map((part) => part.text).join("")),
]);

const replySchema = z.object({
  choices: z.tuple(
    [z.object({ message: z.object({ content: contentSchema.pipe(z.string().trim().min(1)) }) })],
    z.unknown(),
  ),
});

function classifyStatus(status: number): AssistantFailure {
  if (status === 401 || status === 403) return "keyRefused";
  if (status === 404 || status === 405) return "endpointNotFound";
  if (status === 402 || status === 429) return "rateLimited";
  return status >= 500 ? "serverError" : "requestRejected";
}

function parseReply(body: string): string {
  try {
    return replySchema.parse(JSON.parse(body)).choices[0].message.content;
  } catch {
    // The parse error is not kept as the cause: it quotes the body, which may contain the key.
    throw new AssistantError("unreadableReply");
  }
}

/** Sends one POST and returns the reply's text. The timeout covers reading the body. */
export async function requestCompletion(
  fetch: typeof globalThis.fetch,
  { credentials, messages, signal }: ChatRequest,
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(credentials.endpoint, {
      method: "POST",
      headers: { Authorization: `Bearer ${credentials.key}`, "Content-Type": "application/json" },
      body: JSON.stringify({ model: credentials.model, messages }),
      // Following a redirect would send the key and the fields to an address the user never saved.
      redirect: "error",
      credentials: "omit",
      signal: controller.signal,
    });
    if (!response.ok) throw new AssistantError(classifyStatus(response.status));
    return parseReply(await response.text());
  } catch (error) {
    if (error instanceof AssistantError) throw error;
    throw new AssistantError(controller.signal.aborted ? "timeout" : "unreachable", {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
