import { PASS_DAYS, type Pass, type Signed } from '@goodcheck/contracts/passes';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { DAY, type Cancel } from '@goodcheck/rules/clock';
import { createSigner, veil } from '@goodcheck/rules/passes';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import { keyedHash } from '../lib/accounts/keyed-hash';
import { requireRoom, type Connection } from './connection';
import type { Feature } from './feature';

interface Device {
  deviceId: string;
  rosterVersion: number;
  unsubscribe: Cancel;
}

/** What passes between the devices of one hub on one network. Without `to`, it is for them all. */
interface Note {
  to?: string;
  event: ServerEvent<'peer.nearby' | 'peer.offer' | 'peer.answer'>;
}

/** The same for all devices behind one router. To a server on the site, all private ones are near. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  const onSite = ['loopback', 'private', 'uniqueLocal', 'linkLocal'].includes(address.range());
  return onSite ? 'site' : address.toByteArray().slice(0, 8).join('.');
}

/** Readies devices for Local mode: signs their passes and rosters, and introduces neighbours. */
export function peersFeature(ctx: Context): Feature {
  const signer = createSigner(keyedHash(ctx, 'passes').toString('hex'));
  const signedRosters = new WeakMap<Roster, Signed>();
  const devices = new Map<Connection, Device>();

  function signRoster(roster: Roster) {
    const signed = signedRosters.get(roster) ?? signer.sign(veil(roster));
    signedRosters.set(roster, signed);
    return signed;
  }

  const topicOf = (connection: Connection) =>
    `nearby:${requireRoom(connection).hubId}:${networkOf(connection.ip)}`;

  const post = (from: Connection, note: Note) =>
    ctx.bus.publish(topicOf(from), Buffer.from(JSON.stringify(note)));

  const listen = (connection: Connection) =>
    ctx.bus.subscribe(topicOf(connection), (message) => {
      const own = devices.get(connection)?.deviceId;
      const { to = own, event } = JSON.parse(message.toString()) as Note;
      if (connection.room && own && to === own && event.deviceId !== own) connection.send(event);
    });

  function forward(connection: Connection, event: ClientEvent<'peer.offer' | 'peer.answer'>) {
    const device = devices.get(connection);
    if (!device) throw new Refusal('not_found', 'Send peer.join first.');
    post(connection, { to: event.deviceId, event: { ...event, deviceId: device.deviceId } });
  }

  return {
    events: {
      async 'peer.join'(connection, { deviceId, deviceKey }) {
        const unsubscribe = devices.get(connection)?.unsubscribe ?? (await listen(connection));
        const device = { deviceId, unsubscribe, rosterVersion: 0 };
        devices.set(connection, device);
        const { roster } = requireRoom(connection);
        device.rosterVersion = roster.version;
        const pass: Pass = {
          hubId: roster.hubId,
          userId: connection.caller.userId,
          deviceKey,
          sessionNumber: connection.caller.sessionNumber,
          rosterVersion: roster.version,
          expiresAt: ctx.clock.now() + PASS_DAYS * DAY,
        };
        connection.send({
          type: 'peer.pass',
          serverKey: signer.publicKey,
          pass: signer.sign(pass),
          roster: signRoster(roster),
        });
        post(connection, { event: { type: 'peer.nearby', deviceId } });
      },
      'peer.offer': forward,
      'peer.answer': forward,
    },
    roomChanged({ roster, connections }) {
      for (const connection of connections) {
        const device = devices.get(connection);
        if (!device || device.rosterVersion === roster.version) continue;
        device.rosterVersion = roster.version;
        connection.send({ type: 'peer.roster', roster: signRoster(roster) });
      }
    },
    left(connection) {
      devices.get(connection)?.unsubscribe();
      devices.delete(connection);
    },
  };
}
