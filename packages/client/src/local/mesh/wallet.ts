import { parseJson } from '@goodcheck/contracts/json';
import {
  papers,
  pass,
  veiledRoster,
  type Papers,
  type Pass,
  type Signed,
} from '@goodcheck/contracts/passes';
import type { Roster } from '@goodcheck/contracts/roster';
import { createSigner, isSignedBy, unveil, type Signer } from '@goodcheck/rules/passes';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openSavedStore, type Store } from '../../core/store';
import type { LiveHub } from '../../hubs/live-hub';
import type { Link } from '../../link/link';
import type { Base } from '../../station/base';

const DEVICE_KEY = 'device-key';

const savedKey = z.object({ secret: z.hex().length(64).catch('') });
const savedPapers = z.object({ byHub: z.record(z.string(), papers.optional()).catch({}) });

export interface Credentials {
  papers: Papers;
  pass: Pass;
  roster: Roster;
}

/** This device's key, and the papers of each hub that it has been on. They outlast a restart. */
export interface Wallet {
  signer: Signer;
  /** The live hub's, whether or not they are still valid. */
  state: Store<{ credentials: Credentials | undefined }>;
  /** Takes a peer's roster, if it is newer and the server signed it. */
  consider: (roster: Signed) => void;
}

async function openSigner({ ports: { secrets, randomBytes }, onErase }: Base): Promise<Signer> {
  onErase(() => secrets.removeItem(DEVICE_KEY));
  const saved = await openSavedStore(secrets, DEVICE_KEY, savedKey);
  if (!saved.getState().secret) saved.setState({ secret: bytesToHex(randomBytes(32)) });
  return createSigner(saved.getState().secret);
}

export async function openWallet(base: Base, cloud: Link, liveHub: LiveHub): Promise<Wallet> {
  const signer = await openSigner(base);
  const saved = await openSavedStore(base.storage, 'papers', savedPapers);
  const papersOf = (hubId: string) => saved.getState().byHub[hubId];
  const keep = (hubId: string, kept: Papers | undefined) =>
    saved.setState(({ byHub }) => ({ byHub: { ...byHub, [hubId]: kept } }));

  function read(): Credentials | undefined {
    const { hubId, hub } = liveHub.state.getState();
    const held = papersOf(hubId ?? '');
    if (!held) return undefined;
    const own = parseJson(pass, held.pass.text);
    const roster = parseJson(veiledRoster, held.roster.text);
    if (!roster || own?.deviceKey !== signer.publicKey) return undefined;
    // Neighbours may call before the hub has been read, and must not be turned away.
    return { papers: held, pass: own, roster: unveil(roster, hub?.channels ?? []) };
  }
  const state = createStore(() => ({ credentials: read() }));
  const publish = () => state.setState({ credentials: read() });

  const hubIdOf = ({ text }: Signed) => parseJson(veiledRoster, text)?.hubId ?? '';
  function keepRoster(roster: Signed) {
    const hubId = hubIdOf(roster);
    const held = papersOf(hubId);
    if (held) keep(hubId, { ...held, roster });
  }

  base.onStop(
    saved.subscribe(publish),
    liveHub.state.subscribe(publish),
    liveHub.onLoss((isLost) => {
      for (const hubId of Object.keys(saved.getState().byHub))
        if (isLost({ hubId })) keep(hubId, undefined);
    }),
    cloud.on('peer.pass', ({ type, ...issued }) => keep(hubIdOf(issued.roster), issued)),
    cloud.on('peer.roster', ({ roster }) => keepRoster(roster)),
  );

  return {
    signer,
    state,
    consider(roster) {
      const held = state.getState().credentials;
      const offered = parseJson(veiledRoster, roster.text);
      const isNewer =
        held && offered?.hubId === held.roster.hubId && offered.version > held.roster.version;
      if (!isNewer || !isSignedBy(held.papers.serverKey, roster)) return;
      liveHub.adopt(unveil(offered, liveHub.state.getState().hub?.channels ?? []));
      keepRoster(roster);
    },
  };
}
