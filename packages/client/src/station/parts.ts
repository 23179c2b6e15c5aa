import { getMe } from '@goodcheck/contracts/accounts';
import { keepOnDuty } from '../background/duty';
import { openCallLog } from '../calls/call-log';
import { createCalls } from '../calls/calls';
import { ringForCalls } from '../calls/ringer';
import { openSavedStore } from '../core/store';
import { chosenHub, createLiveHub } from '../hubs/live-hub';
import { dismissedPrompts } from '../hubs/plan-prompt';
import { openFloatingButton } from '../keys/floating-button';
import { openTalkKeys } from '../keys/talk-keys';
import { createCloudLink } from '../link/cloud-link';
import { createCrewLink } from '../link/crew-link';
import { openMesh } from '../local/mesh/mesh';
import { openMessages } from '../messages/messages';
import { openPresence } from '../presence/presence';
import { notifyOfMessages } from '../push/message-notifications';
import { createNotifications } from '../push/notifications';
import { registerForPush } from '../push/push-service';
import { openRadio } from '../radio/radio';
import { openLinkedCamera } from '../tally/linked-camera';
import { createTally } from '../tally/tally';
import { soundAlerts } from '../weather/siren';
import { openWeather } from '../weather/weather';
import type { Base } from './base';

export type Parts = Awaited<ReturnType<typeof openParts>>;

/** A station's table of contents. Each part is handed the parts that it depends on. */
export async function openParts(base: Base) {
  const chosen = await openSavedStore(base.storage, 'hub', chosenHub);
  const cloud = createCloudLink(base, chosen);
  const liveHub = createLiveHub(base, chosen, cloud);
  const peers = await openMesh(base, cloud, liveHub);
  const link = createCrewLink(base, cloud, peers);
  const planPrompts = await openSavedStore(base.storage, 'plan-prompts', dismissedPrompts);
  const radio = await openRadio(base, link, liveHub);
  const keys = await openTalkKeys(base, radio);
  const floatingButton = await openFloatingButton(base, radio);
  const linkedCamera = await openLinkedCamera(base, link, liveHub);
  const tally = createTally(base, link, liveHub, linkedCamera);
  const messages = await openMessages(base, link, liveHub, peers);
  const presence = await openPresence(base, link, liveHub);
  const onPush = registerForPush(base, link);
  const notifications = createNotifications(base, liveHub, tally, radio);
  const calls = createCalls(base, link, onPush, radio);
  const callLog = await openCallLog(base, link, notifications);
  const weather = await openWeather(base, link, onPush);
  soundAlerts(base, weather, onPush, notifications);
  ringForCalls(base, calls, notifications);
  notifyOfMessages(base, link, messages, notifications);
  keepOnDuty(base, liveHub, radio, calls);

  // Anything may have changed while the socket was down.
  base.onStop(link.on('ready', () => void base.queries.client.invalidateQueries()));
  base.onStop(link.on('profile.changed', () => void base.queries.refresh(getMe)));

  return {
    link,
    peers,
    liveHub,
    planPrompts,
    radio,
    keys,
    floatingButton,
    tally,
    linkedCamera,
    messages,
    presence,
    onPush,
    notifications,
    calls,
    callLog,
    weather,
  };
}
