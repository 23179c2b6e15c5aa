import type { Transmission } from '@goodcheck/client/radio/keying';
import { SECOND } from '@goodcheck/rules/clock';
import { Text, type Colour } from '../../../design-system';
import { useNow } from '../../../shell/use-now';
import { stopwatch } from '../../../shell/words';

export function TimeLeft({ of, colour }: { of: Transmission; colour?: Colour }) {
  const seconds = Math.round((of.endsAt - useNow(SECOND)) / SECOND);
  return (
    <Text
      variant="smallStrong"
      colour={colour}
      maxFontSizeMultiplier={1.3}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {stopwatch(seconds * SECOND)} left
    </Text>
  );
}
