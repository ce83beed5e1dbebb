import { type TileResponse, WORLD_GEOLOGY_TILE_LAYER } from "../src";
import { createTileFetcher } from "../src/offline/tileFetcher";

const TILE = { z: 0, x: 0, y: 0 };
const EMPTY_TILE: TileResponse = { kind: "tile", bytes: new Uint8Array() };

/** Fetches `tileCount` tiles at once and returns the simulated time of each request. */
async function recordRequestTimes(tileCount: number, responses: TileResponse[]): Promise<number[]> {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const requestTimesMs: number[] = [];
  const tileSource = {
    async requestTile() {
      requestTimesMs.push(Date.now());
      return responses.shift() ?? EMPTY_TILE;
    },
  };
  const fetchTile = createTileFetcher({
    tileSource,
    layer: WORLD_GEOLOGY_TILE_LAYER,
    signal: new AbortController().signal,
    retryDelayMs: 500,
    retryAtMs: null,
    onRateLimit() {},
  });
  const results = Array.from({ length: tileCount }, () => fetchTile(TILE));
  await vi.runAllTimersAsync();
  await Promise.all(results);
  return requestTimesMs;
}

test("a limit of 10 requests a second spaces them by 100 ms", async () => {
  expect(await recordRequestTimes(4, [])).toEqual([0, 100, 200, 300]);
});

test("a 429 also holds the requests that were already waiting", async () => {
  const responses: TileResponse[] = [{ kind: "rateLimited", retryAfterMs: 600_000 }];
  expect(await recordRequestTimes(3, responses)).toEqual([0, 600_000, 600_100, 600_200]);
});

test("the delay between attempts doubles", async () => {
  const responses = Array<TileResponse>(9).fill({ kind: "timeout" });
  expect(await recordRequestTimes(1, responses)).toEqual([0, 500, 1500]);
});

test("a tile gives up after five answers of 429", async () => {
  const responses = Array<TileResponse>(9).fill({ kind: "rateLimited", retryAfterMs: 1000 });
  expect(await recordRequestTimes(1, responses)).toHaveLength(5);
});
