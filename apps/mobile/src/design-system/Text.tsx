import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from './theme';
import { typeScale, type Colour } from './tokens';

/** Text follows the system's size up to double, and large type stops sooner, so that words still fit. */
const LARGEST = { scale: 2, points: 40 };

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'text', centred, style, ...rest }: Props) {
  const { colours } = useTheme();
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={Math.min(LARGEST.scale, LARGEST.points / typeScale[variant].fontSize)}
      {...rest}
      style={[
        typeScale[variant],
        // Without a minimum width, a browser lets one long word push its row off the screen.
        { color: colours[colour], minWidth: 0 },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
