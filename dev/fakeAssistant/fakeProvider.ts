/** The `.test` domain is reserved, so this address can never reach a real host. */
const FAKE_ASSISTANT_ORIGIN = "https://assistant.pendage.test";

/** What to type in Settings to reach the fake server. It refuses any other key. */
export const FAKE_ASSISTANT_CREDENTIALS = {
  endpoint: `${FAKE_ASSISTANT_ORIGIN}/v1/chat/completions`,
  model: "field-demo",
  key: "pendage-test-key-7f3a91c2",
};

export type FakeAssistantBehavior =
  "reply" | "401" | "403" | "429" | "500" | "unreadable" | "redirect" | "timeout";

/** Points the fake provider's address at the loopback server. Other addresses are unchanged. */
export function rewriteAssistantUrl(
  url: string,
  serverOrigin: string,
  behavior: FakeAssistantBehavior = "reply",
): string {
  if (!url.startsWith(`${FAKE_ASSISTANT_ORIGIN}/`)) return url;
  return `${serverOrigin}${new URL(url).pathname}?behavior=${behavior}`;
}
