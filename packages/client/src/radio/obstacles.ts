import type { Channel } from '@goodcheck/contracts/channels';
import type { NetworkMode } from '../link/link';
import type { SoundState } from '../voice/ports';

/** Everything that can keep a device from talking, and what its user is told. */
export const obstacleText = {
  off: 'Radio is off',
  suspended: 'Radio is not on yet',
  inCall: 'You are in a call',
  interrupted: 'Another app has the sound',
  headsetLost: 'Headset disconnected',
  offline: 'No connection',
  microphone: 'Microphone is not ready',
  noChannel: 'No channel to talk on',
  readOnly: 'This channel is read-only',
};
export type Obstacle = keyof typeof obstacleText;

export interface Conditions extends SoundState {
  on: boolean;
  mode: NetworkMode;
  inCall: boolean;
  /** A headset went away, and the user has not yet chosen the loudspeaker. */
  headsetLost: boolean;
}

export const canHear = ({ on, speaker, headsetLost }: Conditions): boolean =>
  on && speaker === 'running' && !headsetLost;

/** The first thing to put right before talking on `channel`. */
export function findObstacle(conditions: Conditions, channel?: Channel): Obstacle | null {
  const { on, speaker, microphone, inCall, headsetLost, mode } = conditions;
  if (!on) return 'off';
  if (inCall) return 'inCall';
  if (speaker === 'suspended' || speaker === 'interrupted') return speaker;
  if (headsetLost) return 'headsetLost';
  if (mode === 'offline') return 'offline';
  if (!channel) return 'noChannel';
  if (channel.readOnly) return 'readOnly';
  return microphone === 'ready' ? null : 'microphone';
}
