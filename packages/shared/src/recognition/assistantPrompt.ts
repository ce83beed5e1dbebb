export const ASSISTANT_KINDS = ["description", "paleogeography", "history"] as const;
export type AssistantKind = (typeof ASSISTANT_KINDS)[number];

export const ASSISTANT_KIND_LABELS: Record<AssistantKind, string> = {
  description: "Enrich description",
  paleogeography: "Paleogeographic context",
  history: "Geological history",
};

/** One line of a request, exactly as the preview shows it. */
export interface AssistantField {
  label: string;
  value: string;
}

const TASKS: Record<AssistantKind, string> = {
  description:
    "Rewrite the observations as a complete field description in standard terminology, then name what is still worth checking at the outcrop.",
  paleogeography:
    "Describe the paleogeographic setting of this place at the age of the rock, and the environment in which the rock formed.",
  history:
    "Outline the geological history of this rock in order: formation, burial or intrusion, deformation, uplift and exposure.",
};

export function formatAssistantInstructions(kind: AssistantKind): string {
  return [
    "You assist a field geologist. The user's message lists observations from one station.",
    TASKS[kind],
    "Invent no observation, and say what is inference.",
    "Answer in plain text without Markdown, in under 250 words, in the language of the notes.",
  ].join(" ");
}

export function formatAssistantFields(fields: readonly AssistantField[]): string {
  return fields.map(({ label, value }) => `${label}: ${value}`).join("\n");
}

/** Appends `reply` under a heading that marks it as the assistant's, leaving `notes` intact. */
export function appendAssistantReply(notes: string, kind: AssistantKind, reply: string): string {
  const separator = notes === "" ? "" : "\n\n";
  return `${notes}${separator}[Assistant: ${ASSISTANT_KIND_LABELS[kind]}]\n${reply.trim()}`;
}
