import { useEffect, useEffectEvent } from 'react';

const directions: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** Takes the arrow keys wherever the focus is, for something that fills the window. */
export function useArrowKeys(onArrow: (across: number, down: number) => void): void {
  const arrow = useEffectEvent(onArrow);
  useEffect(() => {
    function onKey({ key }: KeyboardEvent) {
      const direction = directions[key];
      if (direction) arrow(...direction);
    }
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);
}
