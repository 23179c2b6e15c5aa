import { MINUTE } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';

export const CHALLENGE_MS = 5 * MINUTE;

/** The domain that passkeys belong to. */
export const relyingParty = ({ settings }: Context): string =>
  new URL(settings.PUBLIC_URL).hostname;

/** An Android app signs as its certificate, where browsers and iPhones sign as the site. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** `userId` is null for a sign-in. */
export async function keepChallenge(
  ctx: Context,
  userId: string | null,
  challenge: string,
): Promise<void> {
  await ctx.db.rows(
    'insert into passkey_challenges (challenge, user_id, expires_at) values ($1, $2, $3)',
    [challenge, userId, dateIn(ctx, CHALLENGE_MS)],
  );
}

/** What a device's answer must match. Checking it uses the challenge up. */
export const expectations = (ctx: Context, userId: string | null) => ({
  expectedRPID: relyingParty(ctx),
  expectedOrigin: [
    ctx.settings.PUBLIC_URL,
    ...ctx.settings.ANDROID_CERT_FINGERPRINTS.map(androidOrigin),
  ],
  async expectedChallenge(challenge: string) {
    const used = await ctx.db.rows(
      `delete from passkey_challenges
       where challenge = $1 and user_id is not distinct from $2 and expires_at > $3 returning 1`,
      [challenge, userId, dateIn(ctx)],
    );
    return used.length > 0;
  },
});
