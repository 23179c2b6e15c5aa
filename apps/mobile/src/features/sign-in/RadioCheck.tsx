import { StyleSheet, View } from 'react-native';
import { Logo, radius, space, Text, useTheme } from '../../design-system';

const WAVE_SIZES = [150, 230, 310, 390, 470, 550];

/** The picture over the sign-in form: a walkie check, and its answer. */
export function RadioCheck() {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: colours.card }]}>
      {WAVE_SIZES.map((size, at) => (
        <View
          key={size}
          style={[
            styles.wave,
            { width: size, height: size, borderColor: colours.action, opacity: 0.4 / (at + 1) },
          ]}
        />
      ))}
      <Logo size={88} />
      <View style={[styles.bubble, styles.question, { backgroundColor: colours.raised }]}>
        <Text variant="strong">Walkie check?</Text>
      </View>
      <View style={[styles.bubble, styles.answer, { backgroundColor: colours.good }]}>
        <Text variant="strong" colour="onAccent">
          Good check.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 460,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  wave: { position: 'absolute', borderWidth: 2, borderRadius: radius.capsule },
  bubble: {
    position: 'absolute',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.md,
  },
  question: { top: '9%', left: space.lg, borderBottomLeftRadius: space.xs },
  answer: { bottom: '9%', right: space.lg, borderBottomRightRadius: space.xs },
});
