import type { ClientEvent } from '@goodcheck/contracts/realtime';
import type { VoiceCommand } from '../voice/ports';
import type { Transmission } from './keying';
import { canHear, type Conditions } from './obstacles';
import { MONITOR_VOLUME, type Tuning } from './tuner';

/** The monitored channels that are not the one on the dial. */
export const sideChannels = ({ channel, monitored }: Tuning): Tuning['monitored'] =>
  monitored.filter((side) => side.channel.id !== channel?.id);

/** The channels to ask for. A device that cannot make sound does not count as listening. */
export function tuneFor(tuning: Tuning, conditions: Conditions): ClientEvent<'tune'> {
  if (!tuning.channel || !canHear(conditions)) {
    return { type: 'tune', channelId: null, monitored: [] };
  }
  const monitored = sideChannels(tuning).map(({ channel }) => channel.id);
  return { type: 'tune', channelId: tuning.channel.id, monitored };
}

/** How loud each channel plays. */
export function mixFor(
  tuning: Tuning,
  conditions: Conditions,
  sending: Transmission | null,
): Extract<VoiceCommand, { type: 'mix' }> {
  if (!tuning.channel || !canHear(conditions)) return { type: 'mix', channels: {}, allCall: 0 };
  const ceiling = conditions.inCall ? MONITOR_VOLUME : 1;
  // From a loudspeaker, a restricted channel would go out again through the microphone.
  const wouldLeak = (channelId: string) =>
    sending !== null &&
    !conditions.headset &&
    (sending.kind === 'allCall' || sending.channelId !== channelId);
  const channels = [...sideChannels(tuning), { channel: tuning.channel, volume: 1 }]
    .filter(({ channel }) => !wouldLeak(channel.id))
    .map(({ channel, volume }) => [channel.id, Math.min(volume, ceiling)] as const);
  return { type: 'mix', channels: Object.fromEntries(channels), allCall: 1 };
}
