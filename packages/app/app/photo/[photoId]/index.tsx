import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PhotoViewerScreen } from "../../../src/components/photo/viewer/PhotoViewerScreen";

export default function PhotoRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <PhotoViewerScreen photoId={photoId} />;
}
