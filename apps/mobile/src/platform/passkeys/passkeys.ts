import { create, get, isSupported } from 'react-native-passkeys';
import { explainFailure } from './failures';
import type { Passkeys } from './port';

/** One adapter serves phones and browsers, since the library has an implementation for each. */
export function createPasskeys(): Passkeys | undefined {
  if (!isSupported()) return undefined;
  return {
    create: (options) => create(options).catch(explainFailure),
    sign: (options) => get(options).catch(explainFailure),
  };
}
