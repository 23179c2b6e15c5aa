import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';

/** A wide window has no Radio tab. Whoever is moved off it by turning a tablet gets it back. */
export function useReturnToRadio({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const place = useRef<'radio' | 'displaced' | 'elsewhere'>('elsewhere');
  const hasRadio = state.routeNames.includes('Radio');
  const onFirst = state.index === 0;

  useEffect(() => {
    const was = place.current;
    if (!hasRadio) {
      place.current = onFirst && was !== 'elsewhere' ? 'displaced' : 'elsewhere';
      return;
    }
    place.current = onFirst ? 'radio' : 'elsewhere';
    // Under another screen, a change of tab would close that screen.
    if (was === 'displaced' && navigation.isFocused()) navigation.navigate('Radio');
  }, [hasRadio, onFirst, navigation]);
}
