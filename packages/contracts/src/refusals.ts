import { z } from 'zod';

/** Every way a request can be refused: its HTTP status, and what the user is told. */
const catalogue = {
  invalid: [400, 'That request is not valid.'],
  signed_out: [401, 'You are signed out. Sign in again.'],
  forbidden: [403, 'You are not allowed to do that.'],
  not_found: [404, 'That is no longer here.'],
  too_large: [413, 'That is too large to send.'],
  unsupported_type: [415, 'That kind of content is not accepted.'],
  rate_limited: [429, 'Too many tries. Wait a moment, then try again.'],
  upload_quota: [429, 'You have reached the limit of 500 photos a day. Try again later.'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  unreachable: [503, 'Can’t reach the server. Check your connection and try again.'],

  wrong_code: [400, 'That code is wrong. Check the newest email.'],
  code_expired: [400, 'That code has expired. Send a new one.'],
  no_account: [404, 'There is no account for this address.'],
  mail_failed: [502, 'The email could not be sent. Check the address and try again.'],
  passkey_refused: [400, 'That passkey was not accepted. Use an email code.'],
  owns_hubs: [409, 'Transfer ownership of your hubs first.'],

  admins_only: [403, 'Only an admin can do that.'],
  owner_only: [403, 'Only the hub’s owner can do that.'],
  shared_device: [403, 'A shared device can’t do that.'],
  invite_unknown: [404, 'No invite has that code. Check it and try again.'],
  invite_expired: [410, 'Invite expired. Ask an admin for a new one.'],
  hub_full: [409, 'Hub full. Ask an admin to make room.'],
  in_call: [409, 'You are already in a call.'],
  no_radar: [404, 'There is no radar for this place.'],
  radar_down: [502, 'The weather service’s radar is not answering.'],

  plan_limit: [403, 'That needs the Pro plan.'],
  read_only: [403, 'This channel is read-only on the Free plan.'],
  trial_used: [409, 'You have already used your free trial.'],
  receipt_refused: [400, 'The store did not confirm that purchase.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof catalogue;

export const refusalBody = z.object({
  code: z.enum(Object.keys(catalogue) as RefusalCode[]),
  message: z.string(),
  /** The input that the message belongs beside. */
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalBody>;

/** An error that is meant for the user. The server throws it, and the client throws it again. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string = catalogue[code][1], field?: string) {
    super(message);
    this.code = code;
    this.status = catalogue[code][0];
    this.field = field;
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}
