import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  type Session,
  type verifyCode,
} from '@goodcheck/contracts/accounts';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import { MINUTE } from '@goodcheck/rules/clock';
import { createTransport } from 'nodemailer';
import { dateIn, type Context } from '../../context';
import { refundAttempt, spendAttempt } from './attempts';
import { claimantOf, sharesOf } from './claimant';
import { checkGuess } from './code-guesses';
import { keyedHash } from './keyed-hash';
import { startSession } from './sessions';

const sends = { name: 'code send', max: 5, windowMs: 10 * MINUTE };
/** Room for a whole venue behind one IP address, and too little to mail strangers in bulk. */
const sendsPerNetwork = { name: 'code send by network', max: 1000, windowMs: 10 * MINUTE };

export async function sendCode(ctx: Context, email: string, ip: string): Promise<void> {
  await spendAttempt(ctx, sendsPerNetwork, ip);
  const claimant = claimantOf(ctx, email, ip);
  for (const [limit, who] of sharesOf(sends, claimant)) await spendAttempt(ctx, limit, who);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await ctx.db.rows(
    `insert into sign_in_codes (email, network, code_hash, expires_at) values ($1, $2, $3, $4)
     on conflict (email, network) do update
       set code_hash = $3, expires_at = $4, guesses = 0, outside_guesses = 0`,
    [email, claimant.network, keyedHash(ctx, email, code), dateIn(ctx, CODE_MINUTES * MINUTE)],
  );
  try {
    await createTransport(ctx.settings.SMTP_URL).sendMail({
      from: ctx.settings.MAIL_FROM,
      to: email,
      subject: `${code} is your Goodcheck code`,
      text: `Your Goodcheck code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    // A mail server's own words may quote the address, so only its codes are logged.
    const { code: reason, responseCode } = error as { code?: string; responseCode?: number };
    ctx.log.error({ reason, responseCode }, 'A sign-in code could not be mailed');
    for (const [limit, who] of sharesOf(sends, claimant)) await refundAttempt(ctx, limit, who);
    throw new Refusal('mail_failed', undefined, 'email');
  }
}

export async function redeemCode(
  ctx: Context,
  { email, code, displayName, deviceName }: Parsed<typeof verifyCode>['body'],
  ip: string,
): Promise<Session> {
  const guess = keyedHash(ctx, email, code);
  await checkGuess(ctx, claimantOf(ctx, email, ip), guess);
  return ctx.db.transaction(async (tx) => {
    if (displayName !== undefined) {
      await tx.rows(
        `insert into users (email, display_name, created_at) values ($1, $2, $3)
         on conflict (email) do nothing`,
        [email, displayName, dateIn(ctx)],
      );
    }
    // The user is locked before the code, as in deleting an account.
    const [user] = await tx.rows<{ id: string }>(
      'select id from users where email = $1 for no key update',
      [email],
    );
    const [unused] = await tx.rows(
      'delete from sign_in_codes where email = $1 and code_hash = $2 returning 1',
      [email, guess],
    );
    if (!unused) throw new Refusal('code_expired', undefined, 'code');
    // The rollback keeps the code usable for the step that creates the account.
    if (!user) throw new Refusal('no_account');
    return startSession(ctx, tx, user.id, deviceName);
  });
}
