import { parseJson } from '@goodcheck/contracts/json';
import { greeting, type Greeting } from '@goodcheck/contracts/passes';
import type { Cancel, Clock } from '@goodcheck/rules/clock';
import type { TcpSocket } from '../ports';
import type { Handshake } from './handshake';
import { HANDSHAKE_MS } from './links';

const MOST_CHARACTERS = 16 * 1024;
const MOST_CALLERS = 32;

/** A greeting is one line of JSON. */
const write = (socket: TcpSocket, said: Greeting) => socket.write(`${JSON.stringify(said)}\n`);

const read = (socket: TcpSocket) =>
  new Promise<Greeting>((resolve, reject) => {
    const fail = () => {
      socket.destroy();
      reject(new Error('No greeting came'));
    };
    let line = '';
    socket.setEncoding('utf8');
    socket.on('data', (data) => {
      const text = String(data);
      const overrun = line.endsWith('\n') || line.length + text.length > MOST_CHARACTERS;
      if (!overrun) line += text;
      if (!overrun && !text.includes('\n')) return;
      const heard = overrun ? undefined : parseJson(greeting, line);
      if (heard) resolve(heard);
      else fail();
    });
    socket.on('error', fail);
    socket.on('close', fail);
  });

export function sendOffer(clock: Clock, socket: TcpSocket, offer: Greeting): Promise<Greeting> {
  const stopWaiting = clock.after(HANDSHAKE_MS, () => socket.destroy());
  const answer = read(socket);
  write(socket, offer);
  return answer.finally(() => {
    stopWaiting();
    socket.destroy();
  });
}

/**
 * Anyone on the Wi-Fi can call. Each address gets one exchange at a time, and one that brings
 * anything but a member's offer gets no other until that exchange's time is up.
 */
export function createDoor(
  clock: Clock,
  answer: Handshake['answer'],
): { receive: (socket: TcpSocket) => Promise<void>; close: Cancel } {
  const callers = new Map<string, Cancel>();

  return {
    async receive(socket) {
      const address = socket.remoteAddress ?? '';
      if (callers.has(address) || callers.size >= MOST_CALLERS) {
        socket.destroy();
        return;
      }
      const dismiss = () => {
        stopWaiting();
        socket.destroy();
        if (callers.get(address) === dismiss) callers.delete(address);
      };
      const stopWaiting = clock.after(HANDSHAKE_MS, dismiss);
      callers.set(address, dismiss);
      try {
        const reply = await answer(await read(socket));
        socket.on('close', dismiss);
        if (reply) write(socket, reply);
        else dismiss();
      } catch {
        socket.destroy();
      }
    },
    close: () => callers.forEach((dismiss) => dismiss()),
  };
}
