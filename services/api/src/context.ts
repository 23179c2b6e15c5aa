import type { Clock } from '@goodcheck/rules/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Bus } from './lib/bus/bus';
import type { Database } from './lib/db/database';
import type { ReceiptVerifier } from './lib/plans/verifier';
import type { Metrics } from './plugins/metrics';
import type { Settings } from './settings';

/** What an entry point hands to the app builder. */
export interface Services {
  clock: Clock;
  /** The folder of the exported web app, if this server is to serve it. */
  webRoot?: string;
  /** Without it, every receipt is refused. */
  verifyReceipt?: ReceiptVerifier;
}

/** The first argument of every operation. */
export interface Context extends Services {
  settings: Settings;
  db: Database;
  bus: Bus;
  metrics: Metrics;
  log: FastifyBaseLogger;
}

/** Who is asking. */
export interface Caller {
  userId: string;
  sessionId: string;
  /** Counts the user's sessions from 1. */
  sessionNumber: number;
  /** A kiosk rather than a person. */
  shared: boolean;
}

/** The injected clock's time, `offsetMs` from now, as a query parameter. SQL never calls now(). */
export const dateIn = ({ clock }: Context, offsetMs = 0): Date => new Date(clock.now() + offsetMs);
