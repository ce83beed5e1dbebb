import { z } from "zod";
import type { AssistantCredentials, AssistantProfile } from "../Assistant";

const COMPLETIONS_PATH = "/chat/completions";
/** Some iOS versions refuse Keychain values above 2,048 bytes; these limits stay below that. */
const MAXIMUM_LENGTHS = { endpoint: 400, model: 150, key: 1000 };
/** A shorter key is masked entirely, since its last characters would reveal too much of it. */
const MINIMUM_HINTED_KEY_LENGTH = 16;

/** Accepts a provider's base address as well as the full one. */
function appendCompletionsPath(address: string): string {
  const url = new URL(address);
  const path = url.pathname.replace(/\/+$/, "");
  return (
    url.origin + (path.endsWith(COMPLETIONS_PATH) ? path : path + COMPLETIONS_PATH) + url.search
  );
}

export const endpointSchema = z
  .string()
  .trim()
  .min(1, "Enter your provider's address")
  .max(MAXIMUM_LENGTHS.endpoint, "This address is too long")
  .regex(/^https:\/\//i, "The address must start with https://")
  .pipe(z.url("This is not a web address"))
  .pipe(
    z
      .string()
      .regex(/^https:\/\/[^@/]+(\/|$)/i, "Leave the user name and password out of the address"),
  )
  .transform(appendCompletionsPath);

export const credentialsSchema = z.object({
  endpoint: endpointSchema,
  model: z
    .string()
    .trim()
    .min(1, "Enter the model name")
    .max(MAXIMUM_LENGTHS.model, "This model name is too long"),
  key: z
    .string()
    .trim()
    .min(1, "Enter your key for this provider")
    .max(MAXIMUM_LENGTHS.key, "This key is too long")
    .regex(/^[!-~]*$/, "A key has no spaces or accents. Paste it again."),
});

export function getHost(endpoint: string): string {
  return new URL(endpoint).host;
}

export function createProfile({ endpoint, model, key }: AssistantCredentials): AssistantProfile {
  const keySuffix = key.length >= MINIMUM_HINTED_KEY_LENGTH ? key.slice(-4) : "";
  return { endpoint, host: getHost(endpoint), model, maskedKey: `••••••••${keySuffix}` };
}
