import type { Cancel } from '@goodcheck/rules/clock';

export type Listen<T> = (listener: (value: T) => void) => Cancel;

export function createSignal<T>(): { emit: (value: T) => void; listen: Listen<T> } {
  const listeners = new Set<(value: T) => void>();
  return {
    emit(value) {
      for (const listener of listeners) listener(value);
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type ListenByType<Event extends { type: string }> = <T extends Event['type']>(
  type: T,
  listener: (event: Extract<Event, { type: T }>) => void,
) => Cancel;

/** Turns a stream of tagged events into `on(type, listener)`. */
export function byType<Event extends { type: string }>(listen: Listen<Event>): ListenByType<Event> {
  return (type, listener) =>
    listen((event) => {
      if (event.type === type) listener(event as Parameters<typeof listener>[0]);
    });
}
