import type { Page } from "@playwright/test";
import type { MapContainer } from "../../dev/src/services/MapContainer";
import { expect, type Preview } from "./fixtures";

export const SEOUL = { lat: 37.55, lon: 127 };
export const JURA = { lat: 46.712, lon: 5.565 };

/** Drives the preview's maplibre-gl map, and asks it what is drawn. */
export function createMapDriver(page: Page) {
  const container = page.locator("[data-testid=map-view]:visible");

  async function waitUntilIdle() {
    const isIdle = () =>
      container.evaluate(({ map }: MapContainer) => Boolean(map?.loaded() && !map.isMoving()));
    await expect.poll(isIdle, { timeout: 180_000, intervals: [100] }).toBe(true);
  }

  return {
    waitUntilIdle,
    async jumpTo({ lat, lon }: typeof JURA, zoom: number, bearing = 0) {
      await container.evaluate(({ map }: MapContainer, camera) => void map?.jumpTo(camera), {
        center: { lat, lon },
        zoom,
        bearing,
      });
      await waitUntilIdle();
    },
    countFeatures: (layerId: string) =>
      container.evaluate(
        ({ map }: MapContainer, id) =>
          map?.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }).length : 0,
        layerId,
      ),
    /** Returns the RGBA values of the next frame at a grid of points. Rasters have no features. */
    readPixels: () =>
      container.evaluate(async ({ map }: MapContainer) => {
        const context = new OffscreenCanvas(48, 48).getContext("2d");
        if (!map || !context) throw new Error("The map or the 2D context is missing");
        await new Promise((resolve) => {
          map.once("render", () => resolve(context.drawImage(map.getCanvas(), 0, 0, 48, 48)));
          map.triggerRepaint();
        });
        return [...context.getImageData(0, 0, 48, 48).data];
      }),
    /** Clicks the drawn point feature of `layerId` that is nearest to the centre. */
    async clickFeature(layerId: string) {
      const position = await container.evaluate(({ map }: MapContainer, id) => {
        if (!map) throw new Error("The map is missing");
        const center = map.project(map.getCenter());
        const points = map
          .queryRenderedFeatures({ layers: [id] })
          .map(({ geometry }) =>
            map.project((geometry as GeoJSON.Point).coordinates as [number, number]),
          )
          .sort((a, b) => a.dist(center) - b.dist(center));
        return { x: points[0]?.x ?? 0, y: points[0]?.y ?? 0 };
      }, layerId);
      await container.click({ position });
    },
    /** Opens the layers sheet, runs `action` and closes the sheet. */
    async changeLayers(action: () => Promise<unknown>) {
      await page.getByRole("button", { name: /^Layers,/ }).click();
      await action();
      await page
        .getByRole("dialog", { name: "Layers" })
        .getByRole("button", { name: "Close" })
        .click();
      await waitUntilIdle();
    },
  };
}

/** Loads the sample notebook and opens its Map tab. */
export async function openSampleMap(page: Page, preview: Preview) {
  const sampleIds = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${sampleIds.projectId}/map`);
  const map = createMapDriver(page);
  await map.waitUntilIdle();
  return { map, ...sampleIds };
}
