import { useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fixed, radius, space } from '../../constants/theme';
import { Across, IconButton, SWIPE_DISTANCE } from '../common';
import { createZoom } from './zoom';

function gesturesOf(zoom, onStep) {
  let isSwipe;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSwipe = false;
      zoom.scaleBy(scaleChange, focalX, focalY);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => {
      isSwipe = !zoom.isZoomed();
    })
    .onChange(({ changeX, changeY }) => zoom.shiftBy(changeX, changeY))
    .onEnd(({ translationX }) => {
      if (isSwipe && Math.abs(translationX) > SWIPE_DISTANCE) onStep(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(30)
    .onEnd(({ x, y }) => zoom.toggle(x, y));

  return Gesture.Simultaneous(pinch, drag, doubleTap);
}

export function ZoomableImage({ source, label, onStep }) {
  const [zoom] = useState(createZoom);

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesturesOf(zoom, onStep)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={zoom.onLayout}
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, { transform: zoom.transform }]}>
            <Image
              aria-hidden
              accessibilityIgnoresInvertColors
              source={source}
              resizeMode="contain"
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Across gap="tight" style={styles.buttons}>
        <IconButton
          label="Zoom out"
          icon="remove"
          tone="white"
          onPress={() => zoom.scaleBy(1 / 2)}
        />
        <IconButton label="Zoom in" icon="add" tone="white" onPress={() => zoom.scaleBy(2)} />
      </Across>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: fixed.black },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    top: space.small,
    right: space.small,
    borderRadius: radius.control,
    backgroundColor: fixed.scrim,
  },
});
