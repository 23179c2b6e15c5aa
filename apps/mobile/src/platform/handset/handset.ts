import { requireOptionalNativeModule } from 'expo';
import type { Handset, Proximity } from './port';

/** Null on iOS and in a browser. */
export const handset = requireOptionalNativeModule<Handset>('Handset');

export const proximity = requireOptionalNativeModule<Proximity>('Proximity');
