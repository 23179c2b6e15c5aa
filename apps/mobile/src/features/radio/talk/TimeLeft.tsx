import type { Transmission } from '@goodcheck/client/radio/keying';
import { SECOND } from '@goodcheck/rules/clock';
import { Text, type Colour } from '../../../design-system';
import { useNow } from '../../../shell/use-now';

export function TimeLeft({ of, colour }: { of: Transmission; colour?: Colour }) {
  const seconds = Math.max(0, Math.round((of.endsAt - useNow(SECOND)) / SECOND));
  return (
    <Text
      variant="smallStrong"
      colour={colour}
      maxFontSizeMultiplier={1.3}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')} left
    </Text>
  );
}
