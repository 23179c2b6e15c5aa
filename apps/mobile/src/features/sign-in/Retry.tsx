import { View } from 'react-native';
import { Banner } from '../../design-system';

/** For a failure that is no fault of what was typed, such as a server that did not answer. */
export function Retry({ error, onPress }: { error: string | undefined; onPress: () => void }) {
  if (!error) return null;
  return (
    <View role="alert">
      <Banner tone="warning" text={error} action={{ label: 'Retry', onPress }} />
    </View>
  );
}
