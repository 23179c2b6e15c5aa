import { EventEmitter } from 'node:events';
import { every, MINUTE, SECOND, type Clock } from '@goodcheck/rules/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Bus } from './bus';
import { connectRedis } from './redis';

const PREFIX = 'goodcheck:';

const COMPARE_AND_SET = `
  local found = redis.call('get', KEYS[1]) or ''
  if found == ARGV[1] then
    redis.call('set', KEYS[1], ARGV[2], 'px', ${MINUTE})
    redis.call('publish', KEYS[1], ARGV[2])
  end
  return found`;

/** The bus of servers that share a Redis. A server's own messages go round by it too, to keep order. */
export async function openRedisBus(
  url: string,
  clock: Clock,
  log: FastifyBaseLogger,
): Promise<Bus> {
  const outgoing = await connectRedis(url, log);
  const incoming = await connectRedis(url, log, { autoResubscribe: false });
  const links = [outgoing, incoming];
  const channels = new EventEmitter().setMaxListeners(0);
  // A command fails only with its link, and `onLost` tells of that.
  const ignore = () => undefined;

  function requireLinks() {
    if (links.some(({ status }) => status !== 'ready')) throw new Error('Redis is not connected');
  }

  async function check() {
    requireLinks();
    await Promise.all(links.map((link) => link.ping()));
  }

  incoming.on('messageBuffer', (channel: Buffer, message: Buffer) =>
    channels.emit(channel.toString(), message),
  );
  incoming.on('ready', () => {
    for (const channel of channels.eventNames()) incoming.subscribe(String(channel)).catch(ignore);
  });
  const stopHeartbeat = every(clock, SECOND, () => void check().catch(ignore));

  return {
    publish: (topic, message) => void outgoing.publish(PREFIX + topic, message).catch(ignore),
    async subscribe(topic, listener) {
      requireLinks();
      const channel = PREFIX + topic;
      const cancel = () => {
        if (channels.off(channel, listener).listenerCount(channel) === 0)
          incoming.unsubscribe(channel).catch(ignore);
      };
      channels.on(channel, listener);
      try {
        await incoming.subscribe(channel);
        return cancel;
      } catch (error) {
        cancel();
        throw error;
      }
    },
    async compareAndSet(topic, expected, next) {
      requireLinks();
      const found = (await outgoing.eval(
        COMPARE_AND_SET,
        1,
        PREFIX + topic,
        expected,
        next,
      )) as string;
      // The answer to a ping queues behind the message that was just published.
      if (found === expected) await incoming.ping();
      return found;
    },
    check,
    onLost(listener) {
      for (const link of links) link.on('close', listener);
    },
    async close() {
      stopHeartbeat();
      // Lets the last announcements out.
      await check().catch(ignore);
      for (const link of links) link.disconnect();
    },
  };
}
