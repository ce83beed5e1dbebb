import isDeepEqual from "fast-deep-equal";
import { useState } from "react";

/** Returns `value` with its previous identity for as long as its content is the same. */
export function useStableValue<Value extends object>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isDeepEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
