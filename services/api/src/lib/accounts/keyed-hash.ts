import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** A hash that a copy of the database alone cannot reverse, however short the secret is. */
export const keyedHash = ({ settings }: Context, ...parts: string[]): Buffer =>
  createHmac('sha256', settings.APP_SECRET).update(JSON.stringify(parts)).digest();
