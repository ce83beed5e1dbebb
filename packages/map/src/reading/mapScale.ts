/** Says how coarse the world geology is at `tileZoom`. Each scale band holds maps of one class. */
export function describeMapScale(tileZoom: number): string {
  if (tileZoom <= 2) return "World-scale map: contacts can be tens of kilometres off";
  if (tileZoom <= 5) return "Continental or world map: contacts can be many kilometres off";
  if (tileZoom <= 8) return "Regional or coarser map: contacts can be kilometres off";
  return "Regional or local map, not an outcrop description";
}
