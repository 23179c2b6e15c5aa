import { session, signOut, type Session } from '@goodcheck/contracts/accounts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openEmailSignIn, type EmailSignIn } from './accounts/email-sign-in';
import { createApi, type Api } from './core/api';
import { createNotices, type Notices } from './core/notices';
import { preferences as preferencesSchema, type Preferences } from './core/preferences';
import { erasePrivateStorage, watchWrites } from './core/storage';
import { openSavedStore, readSaved, type Store } from './core/store';
import { openKiosk, type Kiosk } from './kiosk/kiosk';
import type { ClientPorts } from './ports';
import { openStation, type Station } from './station/station';

export const SESSION_KEY = 'session';
const CANNOT_SAVE = 'Can’t save on this device. Free some space before you close the app.';

export interface Client {
  /** For the routes that need no session. */
  api: Api;
  preferences: StoreApi<Preferences>;
  notices: Notices;
  /** `station` is null while nobody is signed in. */
  state: Store<{ station: Station | null }>;
  emailSignIn: EmailSignIn;
  kiosk: Kiosk;
  /** Begins a session on this device, in place of any other. */
  signIn: (session: Session) => Promise<void>;
  /** Ends the session and erases its private data, whether or not the server can be told. */
  signOut: () => Promise<void>;
  /** Stops all work and keeps all data, as closing the app does. */
  close: () => void;
}

/** Opens the client on a device. A stored session resumes without asking the server. */
export async function openClient(device: ClientPorts): Promise<Client> {
  const notices = createNotices(device.clock);
  const warn = () => notices.show({ tone: 'danger', text: CANNOT_SAVE });
  const ports = { ...device, storage: watchWrites(device.storage, warn) };
  const preferences = await openSavedStore(ports.storage, 'preferences', preferencesSchema);
  const api = createApi(ports.serverUrl);
  const emailSignIn = await openEmailSignIn(ports, api);
  const state = createStore<{ station: Station | null }>(() => ({ station: null }));
  let token: string | undefined;

  const readStored = async () =>
    session.safeParse(await readSaved(ports.secrets, SESSION_KEY)).data;

  function stop() {
    const { station } = state.getState();
    state.setState({ station: null });
    station?.abandon();
    return station;
  }

  async function erase(station: Station | null) {
    await ports.secrets.removeItem(SESSION_KEY);
    await (station ? station.erase() : erasePrivateStorage(ports.storage));
  }

  async function afterRejection() {
    const station = stop();
    if (!station) return;
    const stored = await readStored();
    // Another tab has signed in since, and what is stored now belongs to that session.
    if (stored && stored.token !== token) return begin(stored);
    notices.show({ tone: 'warning', text: 'You have been signed out.' });
    await erase(station);
  }

  /** With no server, nothing else stops this tab from writing back what another has erased. */
  async function followOtherTab() {
    const stored = await readStored();
    if (stored?.token !== token && stop() && stored) await begin(stored);
  }

  async function begin(next: Session) {
    token = next.token;
    const onRejected = () => void afterRejection();
    state.setState({
      station: await openStation({ ports, preferences, notices, onRejected }, next),
    });
  }

  async function end() {
    const station = stop();
    // Offline, the session stays in the user's list of devices, where it can be ended later.
    station?.api.call(signOut).catch(() => undefined);
    await erase(station);
  }

  async function signIn(next: Session) {
    await end();
    await ports.secrets.setItem(SESSION_KEY, JSON.stringify(next));
    await begin(next);
    emailSignIn.reset();
  }

  const kiosk = await openKiosk(ports, {
    async enter(next, hubId) {
      await signIn(next);
      state.getState().station?.liveHub.open(hubId);
    },
    forget: () => erase(stop()),
  });
  const stored = await readStored();
  const lockedTo = kiosk.state.getState().userId;
  // A kiosk's set-up that was cut short leaves the admin's session behind the lock.
  if (stored && lockedTo && stored.user.id !== lockedTo) await erase(null);
  else if (stored) await begin(stored);
  const stopFollowing = ports.onOtherTab?.(() => void followOtherTab());

  return {
    api,
    emailSignIn,
    preferences,
    notices,
    state,
    kiosk,
    signIn,
    signOut: end,
    close() {
      state.getState().station?.stop();
      notices.dismiss();
      kiosk.close();
      stopFollowing?.();
    },
  };
}
