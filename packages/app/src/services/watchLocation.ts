import type { LocationSource, PositionFix } from "./LocationSource";

const MAX_FIX_AGE_MS = 5000;
const AVAILABILITY_POLL_INTERVAL_MS = 2000;

export type LocationState =
  /** "undetermined": permission has not been asked for. "disabled": location is off. */
  | { status: "searching" | "undetermined" | "denied" | "disabled"; fix: null }
  | { status: "located"; fix: PositionFix };

/**
 * Reports fresh fixes, or the reason why there are none, until the returned function is called.
 * While location is unavailable it polls, so that it recovers when the user switches location on.
 */
export function watchLocation(
  source: LocationSource,
  shouldRequestPermission: boolean,
  onChange: (state: LocationState) => void,
): () => void {
  let isStopped = false;
  let stopCurrentStep: (() => void) | undefined;

  function reportUnavailable(status: "undetermined" | "denied" | "disabled"): void {
    if (isStopped) return;
    stopCurrentStep?.();
    const timer = setTimeout(() => startWatch(false), AVAILABILITY_POLL_INTERVAL_MS);
    stopCurrentStep = () => clearTimeout(timer);
    onChange({ status, fix: null });
  }

  function reportFix(fix: PositionFix): void {
    if (!isStopped && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS) {
      onChange({ status: "located", fix });
    }
  }

  async function checkAndWatch(canPrompt: boolean): Promise<void> {
    if (!(await source.isEnabled())) return reportUnavailable("disabled");
    let permission = await source.getPermission();
    if (permission === "undetermined" && canPrompt) permission = await source.requestPermission();
    if (permission === "undetermined") return reportUnavailable("undetermined");
    if (permission !== "granted") return reportUnavailable("denied");
    if (isStopped) return;

    onChange({ status: "searching", fix: null });
    stopCurrentStep = source.watchPosition(reportFix, () => reportUnavailable("disabled"));
  }

  function startWatch(canPrompt: boolean): void {
    checkAndWatch(canPrompt).catch(() => reportUnavailable("disabled"));
  }

  startWatch(shouldRequestPermission);
  return () => {
    isStopped = true;
    stopCurrentStep?.();
  };
}
