import { EventEmitter } from 'node:events';
import type { Bus } from './bus';

/** The bus of a server that runs alone. */
export function createMemoryBus(): Bus {
  const topics = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, message) => topics.emit(topic, message),
    subscribe(topic, listener) {
      topics.on(topic, listener);
      return Promise.resolve(() => topics.off(topic, listener));
    },
    close: () => Promise.resolve(),
  };
}
