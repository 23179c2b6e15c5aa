import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStation } from '../../../shell/context';

/** In a browser, Space talks on every screen, except in a text field. */
export function useSpaceKey(): void {
  const { radio } = useStation();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { signal } = listening;
    function onKey(event: KeyboardEvent) {
      if (event.code !== 'Space') return;
      if (event.type === 'keyup') radio.release('Space');
      if (event.target instanceof Element && event.target.matches(':read-write')) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) radio.press('Space');
    }
    window.addEventListener('keydown', onKey, { capture: true, signal });
    window.addEventListener('keyup', onKey, { capture: true, signal });
    window.addEventListener('blur', () => radio.release('Space'), { signal });
    return () => listening.abort();
  }, [radio]);
}
