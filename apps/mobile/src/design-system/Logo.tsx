import Svg, { Path } from 'react-native-svg';
import { Disc } from './Icon';
import { markStrokes } from './mark';
import { useTheme } from './theme';

export function Logo({ size }: { size: number }) {
  const { colours } = useTheme();
  return (
    <Disc fill="action" size={size}>
      <Svg aria-hidden width={size * 0.62} height={size * 0.62} viewBox="0 0 100 100">
        {markStrokes.map(({ d, width }) => (
          <Path
            key={d}
            d={d}
            fill="none"
            stroke={colours.onAccent}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </Disc>
  );
}
