/** Tile publishers ask for a User-Agent that names the app. */
export function formatUserAgent(appVersion: string): string {
  return `Pendage/${appVersion}`;
}
