import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, target, type Accent } from './tokens';

const icons: Record<Accent, IconName> = {
  action: 'sparkles',
  good: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  tone: Accent;
  text: string;
  icon?: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, text, icon = icons[tone], action }: Props) {
  const { colours, crowded } = useTheme();
  const style = [styles.banner, { backgroundColor: colours.raised, borderColor: colours[tone] }];
  const content = (
    <>
      {!(crowded && action) && <Icon name={icon} colour={tone} size={20} />}
      <View style={styles.words}>
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Text variant="smallStrong" colour={tone}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ? (
    <Tap onPress={action.onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.usual,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  // An action that would leave the text less than this goes under it.
  text: { flexGrow: 1, flexBasis: '55%' },
});
