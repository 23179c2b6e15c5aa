import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../../shell/context';
import { bearing, DETENTS, isOnRing, placeAt, shortest, withinStops } from './geometry';

const SNAP = { duration: 220, dampingRatio: 0.8 };

/** Ties the ring's position to the active channel, in both directions. */
export function useTurning(size: number) {
  const { radio } = useStation();
  const { channels } = useHub();
  const placeOf = (channelId?: string) =>
    Math.max(
      0,
      channels.findIndex(({ id }) => id === channelId),
    );
  const active = placeOf(useStore(radio.state, (state) => state.channel?.id));
  const locked = useStore(radio.state, (state) => state.transmission !== null);
  const position = useSharedValue(active);
  const [dragging, setDragging] = useState(false);
  const grip = useRef({ finger: 0, ring: 0 });

  useEffect(() => {
    if (dragging) return;
    const from = position.get();
    const to = channels.length < DETENTS ? active : from + shortest(active - from);
    position.set(withSpring(to, SNAP));
  }, [active, channels.length, dragging, position]);

  /** Read afresh, since a wheel can step again before the next render. */
  const tuned = () => placeOf(radio.state.getState().channel?.id);

  function turnTo(to: number) {
    const channel = channels[placeAt(to)];
    if (locked || !channel || placeAt(to) === tuned()) return;
    radio.tune(channel.id);
    void selectionAsync();
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!locked)
    .onBegin((point) => (grip.current = { finger: bearing(point, size), ring: position.get() }))
    .onStart(() => setDragging(true))
    .onUpdate((point) => {
      const finger = bearing(point, size);
      const turn = shortest(finger - grip.current.finger);
      const ring = withinStops(grip.current.ring - turn, channels.length);
      grip.current = { finger, ring };
      position.set(ring);
      turnTo(ring);
    })
    .onFinalize(() => setDragging(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!locked)
    .onStart((point) => {
      if (isOnRing(point, size)) turnTo(position.get() + bearing(point, size));
    });

  return {
    active,
    locked,
    position,
    gesture: Gesture.Race(drag, tap),
    step: (by: number) => turnTo(withinStops(tuned() + by, channels.length)),
  };
}
