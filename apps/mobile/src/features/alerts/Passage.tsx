import { StyleSheet, View } from 'react-native';
import { space, Text } from '../../design-system';

/** One labelled part of a bulletin. The weather service leaves some out. */
export function Passage({ label, text, lead }: { label: string; text: string; lead?: boolean }) {
  if (!text) return null;
  return (
    <View style={styles.passage}>
      <Text variant="label" colour="quiet">
        {label}
      </Text>
      <Text variant={lead ? 'lead' : 'body'}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ passage: { gap: space.xs } });
