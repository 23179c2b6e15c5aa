import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useArrowKeys } from './use-arrow-keys';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const ARROW_STEP = 64;

/** Pinch, drag, double tap and arrow keys for something that fills the window. */
export function useZoom() {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function within(scale: number, x: number, y: number) {
    'worklet';
    const reach = (scale - 1) / 2;
    return {
      scale,
      x: clamp(x, -width * reach, width * reach),
      y: clamp(y, -height * reach, height * reach),
    };
  }

  /** What is under the given point stays there. */
  function zoomed(factor: number, atX: number, atY: number) {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MAX_SCALE);
    const growth = next / scale - 1;
    return within(next, x + (x + width / 2 - atX) * growth, y + (y + height / 2 - atY) * growth);
  }

  function moveBy(changeX: number, changeY: number) {
    'worklet';
    const { scale, x, y } = view.get();
    view.set(within(scale, x + changeX, y + changeY));
  }

  useArrowKeys((across, down) => moveBy(-across * ARROW_STEP, -down * ARROW_STEP));
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    view.set(zoomed(scaleChange, focalX, focalY)),
  );
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) =>
      view.set(withTiming(zoomed(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y))),
    );

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    zoomBy: (factor: number) => view.set(withTiming(zoomed(factor, width / 2, height / 2))),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
