import type { Context } from '../context';
import { callsFeature } from './calls';
import type { Feature } from './feature';
import { linkFeature } from './link';
import { messagesFeature } from './messages';
import { peersFeature } from './peers';
import { presenceFeature } from './presence';
import { radioFeature } from './radio/radio';
import { tallyFeature } from './tally';

/** Everything that the socket carries. Each is made once for a server. */
export const featureMakers: ((ctx: Context) => Feature)[] = [
  linkFeature,
  radioFeature,
  tallyFeature,
  messagesFeature,
  presenceFeature,
  callsFeature,
  peersFeature,
];
