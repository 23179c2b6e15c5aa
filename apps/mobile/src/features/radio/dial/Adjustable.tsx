import { View } from 'react-native';
import type { AdjustableProps } from './adjustable-props';

/** Steps up and down with a screen reader's swipes. */
export function Adjustable({ onStep, ...view }: AdjustableProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...view}
    />
  );
}
