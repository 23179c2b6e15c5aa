import type { Context } from '../context';
import type { Feature } from './feature';
import { linkFeature } from './link';
import { messagesFeature } from './messages';
import { radioFeature } from './radio/radio';
import { tallyFeature } from './tally';

/** Everything that the socket carries. Each is made once for a server. */
export const featureMakers: ((ctx: Context) => Feature)[] = [
  linkFeature,
  radioFeature,
  tallyFeature,
  messagesFeature,
];
