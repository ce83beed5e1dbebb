import { computeContainedSize, type Photo, type Size } from "@pendage/shared";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useAnnotation } from "../../../hooks/useAnnotation";
import { AnnotationLayer } from "../AnnotationLayer";
import { PhotoImage } from "../PhotoImage";
import { INITIAL_ZOOM, useZoomTransform } from "../useZoomTransform";

const DOUBLE_TAP_SCALE = 3;
/** A swipe counts as the distance that it would cover in this further time. */
const SWIPE_PROJECTION_SECONDS = 0.2;

interface PhotoPageProps {
  photo: Photo;
  size: Size;
  isCurrent: boolean;
  showsSketch: boolean;
}

function PhotoPage({ photo, size, isCurrent, showsSketch }: PhotoPageProps): ReactElement {
  const { shapes } = useAnnotation(photo);
  return (
    <View style={computeContainedSize(photo, size)}>
      <PhotoImage photo={photo} resolution={isCurrent ? "original" : "thumbnail"} />
      {(showsSketch || photo.kind === "sketch") && (
        <AnnotationLayer imageSize={photo} shapes={shapes} />
      )}
    </View>
  );
}

interface PhotoPagerProps {
  photos: readonly Photo[];
  currentPhoto: Photo;
  size: Size;
  showsSketch: boolean;
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** A drag changes photo, or moves the current one while it is zoomed in. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const { photos, currentPhoto, size, onIndexChange, onTap } = props;
  const currentIndex = photos.indexOf(currentPhoto);
  const lastIndex = photos.length - 1;
  const { zoom, zoomStyle, pinchGesture, panContent, computeScaledZoom } = useZoomTransform(
    computeContainedSize(currentPhoto, size),
    size,
  );
  /** The fractional index of the page in view. */
  const scrollIndex = useSharedValue(currentIndex);
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollIndex.get() * size.width }],
  }));

  useEffect(() => {
    scrollIndex.set(withTiming(currentIndex));
    zoom.set(INITIAL_ZOOM);
  }, [currentIndex, currentPhoto.id, scrollIndex, zoom]);

  const panGesture = Gesture.Pan()
    .withTestId("photo-pan")
    .averageTouches(true)
    .onChange((event) => {
      "worklet";
      if (zoom.get().scale > 1) {
        panContent({ x: event.changeX, y: event.changeY });
      } else if (event.numberOfPointers === 1) {
        scrollIndex.set(
          clamp(scrollIndex.get() - event.changeX / size.width, -0.1, lastIndex + 0.1),
        );
      }
    })
    .onEnd((event) => {
      "worklet";
      const dragPages = scrollIndex.get() - currentIndex;
      const flingPages = (-event.velocityX * SWIPE_PROJECTION_SECONDS) / size.width;
      const isSwipe = zoom.get().scale === 1 && dragPages !== 0;
      const step = isSwipe ? clamp(Math.round(dragPages + flingPages), -1, 1) : 0;
      const index = clamp(currentIndex + step, 0, lastIndex);
      scrollIndex.set(withTiming(index));
      if (index !== currentIndex) scheduleOnRN(onIndexChange, index);
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart((event) => {
      "worklet";
      const isZoomedIn = zoom.get().scale > 1;
      const target = isZoomedIn ? INITIAL_ZOOM : computeScaledZoom(DOUBLE_TAP_SCALE, event);
      zoom.set(withTiming({ ...target }));
    });
  const tapGesture = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(onTap);

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinchGesture, panGesture),
    Gesture.Exclusive(doubleTapGesture, tapGesture),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.clip]}>
        <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
          {photos.map(
            (photo, index) =>
              Math.abs(index - currentIndex) <= 1 && (
                <View
                  key={photo.id}
                  aria-hidden={index !== currentIndex}
                  style={[styles.page, styles.clip, size, { left: index * size.width }]}
                >
                  <Animated.View style={zoomStyle}>
                    <PhotoPage
                      photo={photo}
                      size={size}
                      isCurrent={index === currentIndex}
                      showsSketch={props.showsSketch}
                    />
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  page: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
