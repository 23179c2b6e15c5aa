import { View } from 'react-native';
import type { HoldProps } from './hold-props';

/** A button that is down from the first touch until the finger lifts, wherever it drifts. */
export function Hold({ onDown, onUp, onTap, onToggle, style, ...view }: HoldProps) {
  return (
    <View
      accessible
      role="button"
      {...view}
      style={[style, { pointerEvents: 'box-only' }]}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onToggle}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onTouchStart={({ nativeEvent }) => onDown(`touch ${nativeEvent.identifier}`)}
      onTouchEnd={({ nativeEvent }) => {
        for (const { identifier } of nativeEvent.changedTouches) onUp(`touch ${identifier}`);
        onTap();
      }}
      onTouchCancel={() => onUp()}
    />
  );
}
