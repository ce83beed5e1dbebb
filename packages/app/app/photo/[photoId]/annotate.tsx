import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnnotateScreen } from "../../../src/components/photo/annotate/AnnotateScreen";

export default function AnnotateRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <>
      {/* A stroke that starts at the edge must not trigger the iOS back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <AnnotateScreen photoId={photoId} />
    </>
  );
}
