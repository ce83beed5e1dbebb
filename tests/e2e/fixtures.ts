import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";

export interface PreviewOptions {
  /** Multiplies font sizes in screenshots, as the phone's text size setting does. */
  textScale: number;
}

interface SampleIds {
  projectId: string;
  stationId: string;
}

const SHEET_ANIMATION_MS = 400;

/** Runs in the page. Each element is scaled once, up to its `maxFontSizeMultiplier`. */
function scaleText(textScale: number) {
  // react-native-web drops that prop, so it is read from the nearest component that received it.
  function findMaxScale(element: HTMLElement) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    ".phone :is([dir=auto], input, textarea)",
  );
  for (const element of elements) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (element.dataset.isScaled || !fontFamily.startsWith("Inter")) continue;
    const scale = Math.min(textScale, findMaxScale(element));
    element.dataset.isScaled = "true";
    for (const target of [element, ...element.querySelectorAll("span")]) {
      target.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      target.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }
}

function createPreview(page: Page, projectName: string, textScale: number) {
  const panel = page.getByRole("complementary", { name: "Simulated phone" });

  /** Loads `path`. The notebook survives this; the panel's settings return to their defaults. */
  async function openPath(path = "/") {
    await expect(page.locator("[data-saving=true]")).toHaveCount(0);
    await page.goto(path);
    await expect(page.locator(".phone").getByRole("heading").first()).toBeVisible({
      timeout: 120_000,
    });
  }

  async function operatePanel(action: (panel: Locator) => Promise<unknown>) {
    await page.getByRole("button", { name: "Show panel" }).click();
    await action(panel);
    await page.getByRole("button", { name: "Hide panel" }).click();
  }

  async function insertRecords(action: (panel: Locator) => Promise<unknown>): Promise<SampleIds> {
    await openPath();
    await operatePanel(action);
    return JSON.parse(
      (await page.locator("[data-inserted-ids]").getAttribute("data-inserted-ids")) ?? "",
    );
  }

  return {
    openPath,
    operatePanel,
    /** Opens Home and adds "Jura mapping camp". `stationId` is its last station, ST-014. */
    loadSampleNotebook: () => insertRecords(() => panel.getByText("Load sample notebook").click()),
    /** Opens Home and adds "Large survey", with 10 random measurements a station. */
    generateProject: (stationCount: number) =>
      insertRecords(async () => {
        await panel.getByLabel("Station count").fill(String(stationCount));
        await panel.getByText("Generate a large project").click({ timeout: 240_000 });
      }),
    async captureScreen(name: string) {
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      await page.screenshot({
        path: `screenshots/${projectName.replace("screenshots-", "")}/${name}.png`,
        style: ".handle { visibility: hidden; }",
      });
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

export const test = baseTest.extend<PreviewOptions & { preview: Preview }>({
  textScale: [1, { option: true }],
  preview: async ({ page, textScale }, provide, testInfo) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    // Against a running Metro server, a file change must not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(createPreview(page, testInfo.project.name, textScale));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
