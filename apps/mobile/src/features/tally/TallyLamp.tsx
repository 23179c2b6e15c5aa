import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { radius, space, TapOver, target, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { statusLooks } from './status-looks';

/** A camera that cannot be seen may be rolling, so standby shows only when all of them say so. */
const BY_URGENCY = ['recording', 'unknown', 'standby'] as const;

/** The hub's cameras in one light, for Radio. Nothing, while none is linked. */
export function TallyLamp({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const { cameras } = useStore(useStation().tally.state);
  const status = BY_URGENCY.find((each) => cameras.some((camera) => camera.status === each));
  if (!status) return null;
  const labels = cameras.filter((camera) => camera.status === status).map(({ label }) => label);
  const { word, short, fill, ink } = statusLooks[status];
  return (
    <View style={[styles.lamp, { backgroundColor: colours[fill] }, style]}>
      <Text variant="smallStrong" colour={ink} numberOfLines={1} allowFontScaling={false}>
        {short}
      </Text>
      <Text
        variant="tiny"
        colour={ink}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {labels.length > 1 ? `${labels.length} cams` : labels[0]}
      </Text>
      <TapOver
        label={`Tally. ${word}: ${labels.join(', ')}`}
        onPress={() => navigation.navigate('Tally')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lamp: {
    alignItems: 'center',
    justifyContent: 'center',
    width: target.main,
    minHeight: target.usual,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.capsule,
  },
  label: { maxWidth: '100%', marginTop: -2 },
});
