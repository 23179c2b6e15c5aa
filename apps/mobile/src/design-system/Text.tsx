import { use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { LargestScale } from './Confined';
import { useTheme } from './theme';
import { typeScale, type Colour } from './tokens';

/** Large type stops following the system's size here, so that words still fit. */
const LARGEST_POINTS = 40;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const largest = Math.min(
    use(LargestScale),
    LARGEST_POINTS / typeScale[variant].fontSize,
    maxFontSizeMultiplier ?? Infinity,
  );
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={largest}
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
