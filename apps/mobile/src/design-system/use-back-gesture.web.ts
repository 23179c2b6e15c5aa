import { useEffect, useEffectEvent } from 'react';

declare const CloseWatcher: (new (options: { signal: AbortSignal }) => EventTarget) | undefined;

/** Takes Android's next Back, which would otherwise leave the page, and the radio with it. */
export function useBackGesture(onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (typeof CloseWatcher === 'undefined') return;
    const life = new AbortController();
    const { signal } = life;
    new CloseWatcher({ signal }).addEventListener('close', () => back());
    // The modal takes Escape itself, so the watcher must not.
    const keepEscape = (event: KeyboardEvent) => {
      if (event.key === 'Escape') event.preventDefault();
    };
    addEventListener('keydown', keepEscape, { signal, capture: true });
    return () => life.abort();
  }, []);
}
