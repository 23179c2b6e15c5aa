import { requireOptionalNativeModule } from 'expo';
import type { Handset } from './port';

/** Null on iOS and in a browser. */
export const handset = requireOptionalNativeModule<Handset>('Handset');
