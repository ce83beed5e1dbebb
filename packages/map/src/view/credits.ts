import type { Credit, MapLayer, MapViewport } from "../layers";
import { findLayerProblem } from "./layerVisibility";

const LAND_OUTLINE_CREDIT: Credit = {
  text: "Natural Earth",
  terms: "The outline of the continents is from Natural Earth, in the public domain.",
  url: "https://www.naturalearthdata.com/about/terms-of-use/",
};

/** Returns one credit per publisher of the layers that draw something in `viewport`. */
export function listCredits(layers: readonly MapLayer[], viewport: MapViewport): Credit[] {
  const credits = layers
    .filter((layer) => findLayerProblem(layer, viewport) === null)
    .map(({ credit }) => credit);
  const uniqueCredits = [...new Map(credits.map((credit) => [credit.text, credit])).values()];
  return uniqueCredits.length > 0 ? uniqueCredits : [LAND_OUTLINE_CREDIT];
}
