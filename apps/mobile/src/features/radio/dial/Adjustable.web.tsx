import { useRef, type KeyboardEvent, type WheelEvent } from 'react';
import { View } from 'react-native';
import type { AdjustableProps } from './adjustable-props';

const arrows: Partial<Record<string, number>> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};
/** Less than a mouse wheel's notch, and many of a trackpad's small moves. */
const WHEEL_STEP = 48;

/** Steps up and down with the arrow keys and the wheel. */
export function Adjustable({ onStep, ...view }: AdjustableProps) {
  const rolled = useRef(0);
  const listeners = {
    onKeyDown(event: KeyboardEvent) {
      const by = arrows[event.key];
      if (!by) return;
      event.preventDefault();
      onStep(by);
    },
    onWheel({ deltaY }: WheelEvent) {
      rolled.current += deltaY;
      if (Math.abs(rolled.current) < WHEEL_STEP) return;
      onStep(Math.sign(rolled.current));
      rolled.current = 0;
    },
  };
  return <View role="slider" tabIndex={0} {...listeners} {...view} />;
}
