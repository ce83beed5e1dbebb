/** The fake servers listen on the ports that follow the preview's own, so the page can find them. */
export function getFakeServerPorts(
  previewPort: number,
): Record<"tiles" | "assistant" | "printer", number> {
  return { tiles: previewPort + 1, assistant: previewPort + 2, printer: previewPort + 3 };
}
