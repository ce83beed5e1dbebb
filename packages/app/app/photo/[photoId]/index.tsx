import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PhotoViewerScreen } from "../../../src/components/photo/viewer/PhotoViewerScreen";

export default function PhotoRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <>
      {/* A swipe across the screen changes photo; only a swipe from the edge goes back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <PhotoViewerScreen photoId={photoId} />
    </>
  );
}
