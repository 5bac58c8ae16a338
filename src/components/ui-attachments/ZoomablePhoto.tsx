import { Image } from 'expo-image';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { SPACE } from '../../themes';
import { PillButton } from '../ui-buttons';
import { Row } from '../ui-layout';

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onCorrupt: () => void;
}

const MAX_SCALE = 8;
const STEP = 2;

export function ZoomablePhoto({
  uri,
  label,
  onCorrupt,
}: ZoomablePhotoProps): React.JSX.Element {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zooms about the centre and pans, keeping the frame covered. */
  function adjust(factor: number, dx = 0, dy = 0): void {
    'worklet';
    const before = view.value;
    const scale = clamp(before.scale * factor, 1, MAX_SCALE);
    const grown = scale / before.scale;
    const spareX = (frame.value.width * (scale - 1)) / 2;
    const spareY = (frame.value.height * (scale - 1)) / 2;
    view.value = {
      scale,
      x: clamp(before.x * grown + dx, -spareX, spareX),
      y: clamp(before.y * grown + dy, -spareY, spareY),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(10)
      .onStart(() => adjust(view.value.scale > 1 ? 0 : STEP)),
  );

  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) => {
            frame.value = { width: layout.width, height: layout.height };
          }}
        >
          <Animated.View style={[styles.fill, zoomed]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              // Any cache would keep the decrypted picture past a lock.
              cachePolicy="none"
              allowDownscaling={false}
              contentFit="contain"
              draggable={false}
              onError={onCorrupt}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row wrap style={styles.buttons}>
        <PillButton
          compact
          kind="secondary"
          label="Zoom out"
          onPress={() => adjust(1 / STEP)}
        />
        <PillButton
          compact
          kind="secondary"
          label="Zoom in"
          onPress={() => adjust(STEP)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: { justifyContent: 'center', padding: SPACE.small },
});
