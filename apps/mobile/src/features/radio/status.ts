import type { Transmission } from '@goodcheck/client/radio/keying';
import { sideChannels } from '@goodcheck/client/radio/listening';
import { obstacleText, type Obstacle } from '@goodcheck/client/radio/obstacles';
import type { RadioState } from '@goodcheck/client/radio/radio';
import { allCaller, type Talker, type Traffic } from '@goodcheck/client/radio/traffic';
import { SECOND } from '@goodcheck/rules/clock';
import { useStore } from 'zustand';
import type { Accent, IconName } from '../../design-system';
import { useStation } from '../../shell/context';
import { useNow } from '../../shell/use-now';
import { ago, channelTitle } from '../../shell/words';
import { useNetwork } from '../network/use-network';

/** The one thing most worth knowing about the radio, as the card, header and talk bar tell it. */
export interface Status {
  headline: string;
  detail?: string;
  /** Where there is room for one line, and the headline is not the one. */
  brief?: string;
  icon: IconName;
  accent?: Accent;
  talker?: Talker;
  /** Whose level to show. */
  meter?: 'microphone' | 'speaker';
}

export const isAsleep = ({ obstacle }: RadioState): boolean =>
  obstacle === 'off' || obstacle === 'suspended';

const onAirLooks = {
  hold: { icon: 'mic', accent: 'action', headline: 'You are on air' },
  latch: { icon: 'lock-closed', accent: 'action', headline: 'Latched on air' },
  allCall: { icon: 'megaphone', accent: 'danger', headline: 'All Call on air' },
} satisfies Record<Transmission['kind'], Status>;

export const onAirLook = ({ kind, phase }: Transmission): Status & { accent: Accent } => ({
  ...onAirLooks[kind],
  ...(phase === 'warned' && { accent: 'warning', headline: 'Time is nearly up' }),
});

export const obstacleLooks: Record<Obstacle, Omit<Status, 'headline'>> = {
  off: { icon: 'power', detail: 'You hear no channels' },
  suspended: { icon: 'power', accent: 'warning', detail: 'The browser is waiting for a tap' },
  inCall: { icon: 'call', accent: 'info', detail: 'The radio plays on quietly' },
  interrupted: { icon: 'pause', accent: 'warning', detail: 'The radio returns by itself' },
  headsetLost: { icon: 'volume-mute', accent: 'warning', detail: 'You hear no channels' },
  offline: { icon: 'cloud-offline', accent: 'warning', detail: 'Trying to reconnect' },
  microphone: { icon: 'mic-off', detail: 'You can still listen' },
  noChannel: { icon: 'lock-closed', detail: 'Ask an admin for access' },
  readOnly: { icon: 'lock-closed', detail: 'Turn the dial to a live channel' },
};

function reachText({ reach }: Transmission): string {
  if (!reach) return 'Go ahead';
  if (reach.listening === 0) return 'Nobody is listening';
  return `Reaching ${reach.reached} of ${reach.listening}`;
}

function sending(radio: RadioState, transmission: Transmission): Status {
  const look = { ...onAirLook(transmission), meter: 'microphone' } as const;
  if (transmission.phase === 'asking') return { ...look, headline: 'Opening channel' };
  const side = sideChannels(radio).find(({ channel }) => channel.id === transmission.channelId);
  return {
    ...look,
    ...(side && { headline: `On air: ${channelTitle(side.channel)}` }),
    detail: reachText(transmission),
    brief: transmission.phase === 'warned' ? undefined : reachText(transmission),
  };
}

function stopped({ setback, obstacle }: RadioState, traffic: Traffic): Status | undefined {
  if (!setback || (setback.obstacle && setback.obstacle !== obstacle)) return undefined;
  const cleared = setback.busyOn !== undefined && !traffic[setback.busyOn]?.talker;
  const detail = cleared ? 'Clear now. Press again' : undefined;
  return { icon: 'hand-left', accent: 'warning', headline: setback.text, detail, brief: detail };
}

function hearing(radio: RadioState, traffic: Traffic): Status | undefined {
  const voice = (talker: Talker, accent: Accent, detail?: string): Status => ({
    headline: talker.name,
    detail,
    brief: detail && `${talker.name} · ${detail}`,
    icon: 'volume-high',
    accent,
    talker,
    meter: 'speaker',
  });
  const caller = allCaller(traffic);
  if (caller) return voice(caller, 'danger', 'All Call');
  for (const channel of [radio.channel, ...sideChannels(radio).map((side) => side.channel)]) {
    const talker = channel && traffic[channel.id]?.talker;
    if (!talker) continue;
    return voice(
      talker,
      'good',
      channel === radio.channel ? undefined : `On ${channelTitle(channel)}`,
    );
  }
  return undefined;
}

function resting({ obstacle, channel }: RadioState, traffic: Traffic, now: number): Status {
  if (obstacle) return { ...obstacleLooks[obstacle], headline: obstacleText[obstacle] };
  const last = channel && traffic[channel.id]?.last;
  return {
    icon: 'radio-outline',
    headline: 'Channel clear',
    detail: last ? `Last: ${last.name}, ${ago(now - last.at)}` : 'Ready when you are',
  };
}

const unreached: Status = {
  icon: 'wifi',
  accent: 'warning',
  headline: 'Nobody in reach',
  detail: 'Looking for crew on this Wi-Fi',
};

export function useRadioStatus(): Status {
  const { radio } = useStation();
  const state = useStore(radio.state);
  const traffic = useStore(radio.traffic);
  const now = useNow(30 * SECOND);
  const { alone } = useNetwork();
  if (state.transmission) return sending(state, state.transmission);
  if (alone && !state.obstacle && !state.setback) return unreached;
  return stopped(state, traffic) ?? hearing(state, traffic) ?? resting(state, traffic, now);
}
