import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LAYOUT } from '@/config/layout';
import { clampToViewport, NO_ZOOM, scaleAroundPoint, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomableImageProps {
  uri: string;
  /** Read by screen readers. */
  label?: string;
  /** A pager disables its own swipe while `isZoomed`. */
  onZoomChange?(isZoomed: boolean): void;
}

/** Fills its parent. Pinch or double tap to zoom, and drag to pan while zoomed. */
export function ZoomableImage({ uri, label, onZoomChange }: ZoomableImageProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  function reportZoom(scale: number) {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  function calculateScaledZoom(factor: number, x: number, y: number): Zoom {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampToViewport(scaleAroundPoint(zoom.get(), factor, focus), viewport, aspectRatio);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => zoom.set(calculateScaledZoom(scaleChange, focalX, focalY)))
    .onEnd(() => scheduleOnRN(reportZoom, zoom.get().scale));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToViewport({ scale, x: x + changeX, y: y + changeY }, viewport, aspectRatio));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoom.get().scale > 1 ? NO_ZOOM : calculateScaledZoom(DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...target }));
      scheduleOnRN(reportZoom, target.scale);
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
        <Animated.View testID="zoomable-image" style={[LAYOUT.fill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible={label !== undefined}
            aria-label={label}
            resizeMode="contain"
            style={LAYOUT.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' } });
