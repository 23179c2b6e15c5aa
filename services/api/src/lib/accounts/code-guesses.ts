import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@goodcheck/contracts/refusals';
import { DAY } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';
import { refundAttempt, spendAttempt } from './attempts';
import { sharesOf, type Claimant } from './claimant';

const GUESSES_PER_CODE = 5;
/** Someone who is mailed a stranger's code just after their own cannot tell which is which. */
const CODES_PER_GUESS = 2;
/** One try is one guess at one code, and so has a chance of one in a million. */
const wrongTries = { name: 'code guess', max: 20, windowMs: DAY };

/** Refuses unless the guess is the hash of the claimant's own code, or of the newest besides. */
export async function checkGuess(ctx: Context, claimant: Claimant, guess: Buffer): Promise<void> {
  const { email, network } = claimant;
  const isRight = await ctx.db.transaction(async (tx) => {
    const codes = await tx.rows<{ network: Buffer; hash: Buffer }>(
      `select network, code_hash as hash
       from (select * from sign_in_codes where email = $1 order by network for update) pending
       where expires_at > $3 and guesses < $4 and (network = $2 or outside_guesses < $4)
       order by network = $2 desc, expires_at desc limit $5`,
      [email, network, dateIn(ctx), GUESSES_PER_CODE, CODES_PER_GUESS],
    );
    if (codes.length === 0) throw new Refusal('code_expired', undefined, 'code');

    // A refusal rolls these back, so a network that is past its share uses up nobody else's.
    const tries = codes.flatMap(() => sharesOf(wrongTries, claimant));
    for (const [limit, who] of tries) await spendAttempt(ctx, limit, who, tx);
    if (codes.some(({ hash }) => timingSafeEqual(hash, guess))) {
      for (const [limit, who] of tries) await refundAttempt(ctx, limit, who, tx);
      return true;
    }
    await tx.rows(
      `update sign_in_codes set guesses = guesses + (network = $2)::int,
         outside_guesses = outside_guesses + (network <> $2)::int
       where email = $1 and network = any($3)`,
      [email, network, codes.map((code) => code.network)],
    );
    return false;
  });
  if (!isRight) throw new Refusal('wrong_code', undefined, 'code');
}
