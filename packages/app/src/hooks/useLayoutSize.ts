import type { Size } from "@pendage/shared";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns the size of a view, null before its first layout, and the `onLayout` that measures it. */
export function useLayoutSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen hidden under another one can report an empty layout.
    if (width === 0 && height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, updateSize];
}
