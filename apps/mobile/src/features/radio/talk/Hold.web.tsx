import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HoldProps } from './hold-props';

/** A button that is down from the first touch until the finger lifts, wherever it drifts. */
export function Hold({ onDown, onUp, onTap, onToggle, style, ...view }: HoldProps) {
  const ref = useRef<View & HTMLElement>(null);
  const down = useEffectEvent(onDown);
  const up = useEffectEvent(onUp);
  const tap = useEffectEvent(onTap);
  const toggle = useEffectEvent(onToggle);

  useEffect(() => {
    const button: HTMLElement | null = ref.current;
    if (!button) return;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      listener: (event: HTMLElementEventMap[Name]) => void,
    ) => button.addEventListener(name, listener, options);

    on('pointerdown', (event) => {
      if (event.button !== 0) return;
      down(`pointer ${event.pointerId}`);
      button.setPointerCapture(event.pointerId);
    });
    for (const end of ['pointerup', 'pointercancel', 'lostpointercapture'] as const) {
      on(end, ({ pointerId }) => up(`pointer ${pointerId}`));
    }
    on('keydown', (event) => {
      if (event.key !== 'Enter') return;
      event.preventDefault();
      if (!event.repeat) down('Enter');
    });
    on('keyup', ({ key }) => {
      up(key);
      if (key === 'Enter') tap();
    });
    on('click', ({ detail }) => {
      if (detail === 0) toggle();
      else tap();
    });
    on('contextmenu', (event) => event.preventDefault());
    // Talking leaves the caret in a half-written message.
    on('mousedown', (event) => event.preventDefault());
    // A dialog or another window has taken over.
    document.addEventListener('focusin', () => up(), options);
    window.addEventListener('blur', () => up(), options);
    return () => listening.abort();
  }, []);

  return <View ref={ref} role="button" {...view} style={[styles.hold, style]} />;
}

const styles = StyleSheet.create({
  hold: { cursor: 'pointer', touchAction: 'none', userSelect: 'none' },
});
