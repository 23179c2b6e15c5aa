import { EventEmitter } from 'node:events';
import type { Bus } from './bus';

/** The bus of a server that runs alone. A value lasts as long as its topic has a subscriber. */
export function createMemoryBus(): Bus {
  const topics = new EventEmitter().setMaxListeners(0);
  const values = new Map<string, string>();
  return {
    publish: (topic, message) => topics.emit(topic, message),
    subscribe(topic, listener) {
      topics.on(topic, listener);
      return Promise.resolve(() => {
        if (topics.off(topic, listener).listenerCount(topic) === 0) values.delete(topic);
      });
    },
    compareAndSet(topic, expected, next) {
      const found = values.get(topic) ?? '';
      if (found === expected && topics.listenerCount(topic) > 0) {
        values.set(topic, next);
        topics.emit(topic, Buffer.from(next));
      }
      return Promise.resolve(found);
    },
    check: () => Promise.resolve(),
    onLost: () => undefined,
    close: () => Promise.resolve(),
  };
}
