import { computeDistance, hasCoordinates } from "@pendage/shared";
import type { Notebook } from "../db/notebook";
import { findStation, updateStationPosition } from "../db/stationRepository";
import type { PositionFix } from "./LocationSource";
import { writeNotebook } from "./writeNotebook";

const REFINEMENT_DURATION_MS = 30_000;
const MAX_UNCONFIRMED_MOVE_M = 100;

export type PositionSearchState =
  /** Fixes are ignored. */
  | { phase: "idle" }
  /** Waiting for the first fix, with no time limit. */
  | { phase: "searching" }
  /** The first fix is stored, and a more accurate one replaces it. */
  | { phase: "refining" }
  /** The first fix is far from the stored position and waits for the user's answer. */
  | { phase: "confirming"; fix: PositionFix; distanceM: number };

export interface PositionSearch {
  getState: () => PositionSearchState;
  subscribe: (listener: () => void) => () => void;
  start: () => void;
  stop: () => void;
  handleFix: (fix: PositionFix) => void;
  /** Stores the fix that is waiting in the "confirming" phase. */
  confirmMove: () => void;
}

/** Decides which GPS fixes become the position of one station. */
export function createPositionSearch(notebook: Notebook, stationId: string): PositionSearch {
  const listeners = new Set<() => void>();
  let state: PositionSearchState = { phase: "idle" };
  let refinementTimer: ReturnType<typeof setTimeout> | undefined;
  let refinementEndMs = 0;
  /** The coordinates that the station had when this search started or last wrote to it. */
  let expectedCoordinates = "";

  function readCoordinates(): string {
    const station = findStation(notebook.database, stationId);
    return `${station?.lat},${station?.lon}`;
  }

  function setState(nextState: PositionSearchState): void {
    clearTimeout(refinementTimer);
    state = nextState;
    for (const listener of listeners) listener();
  }

  function stopSearch(): void {
    setState({ phase: "idle" });
  }

  function storeFix({ lat, lon, alt, accuracyM }: PositionFix): boolean {
    const { success } = writeNotebook(notebook, (database) =>
      updateStationPosition(database, stationId, {
        lat,
        lon,
        alt,
        accuracyM,
        positionSource: "gps",
      }),
    );
    expectedCoordinates = readCoordinates();
    return success;
  }

  function startRefinement(): void {
    setState({ phase: "refining" });
    refinementEndMs = Date.now() + REFINEMENT_DURATION_MS;
    refinementTimer = setTimeout(stopSearch, REFINEMENT_DURATION_MS);
  }

  function handleFix(fix: PositionFix): void {
    if (state.phase !== "searching" && state.phase !== "refining") return;
    const station = findStation(notebook.database, stationId);
    // Other coordinates mean that the user has set the position by hand, which always wins.
    if (!station || readCoordinates() !== expectedCoordinates) return stopSearch();

    const fixAccuracyM = fix.accuracyM ?? Infinity;
    const storedAccuracyM = station.accuracyM ?? Infinity;
    if (state.phase === "refining") {
      // Timers do not run while the app is suspended, so the deadline is checked here too.
      if (Date.now() > refinementEndMs) return stopSearch();
      if (fixAccuracyM < storedAccuracyM) storeFix(fix);
      return;
    }
    const distanceM = hasCoordinates(station) ? computeDistance(station, fix) : 0;
    if (distanceM > MAX_UNCONFIRMED_MOVE_M)
      return setState({ phase: "confirming", fix, distanceM });
    // A coarser fix that agrees with the stored position adds nothing to it.
    const isRedundant = distanceM <= fixAccuracyM && storedAccuracyM < fixAccuracyM;
    if (isRedundant || storeFix(fix)) startRefinement();
  }

  return {
    stop: stopSearch,
    handleFix,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      expectedCoordinates = readCoordinates();
      setState({ phase: "searching" });
    },
    confirmMove() {
      if (state.phase === "confirming" && storeFix(state.fix)) startRefinement();
    },
  };
}
