import { name } from '@goodcheck/contracts/fields';
import { z } from 'zod';

export const headsetName = name(40);

/** `hold` and `dedicated` talk while the key is down. `toggle` talks from one press to the next. */
const keyMode = z.enum(['hold', 'toggle', 'dedicated']);
export type KeyMode = z.infer<typeof keyMode>;

const headsetProfile = z.object({
  headsetName: z.string(),
  keyName: z.string(),
  /** Every code that the talk key sends: one press can arrive by two paths. */
  codes: z.array(z.string()),
  mode: keyMode,
  /** The Bluetooth LE button to stay connected to, if the key is on one. */
  deviceId: z.string().nullable(),
});
export type HeadsetProfile = z.infer<typeof headsetProfile>;

export const savedProfiles = z.object({ profiles: z.array(headsetProfile).catch([]) });

/** A key has one profile. These are the profiles of all other keys. */
export const withoutKey = (profiles: HeadsetProfile[], codes: string[]): HeadsetProfile[] =>
  profiles.filter((profile) => !profile.codes.some((code) => codes.includes(code)));
