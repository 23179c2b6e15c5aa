import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, IconDisc, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, target, type Colour } from './tokens';

interface RowProps extends Omit<TapProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Of the icon and the title. */
  colour?: Colour;
  leading?: ReactNode;
  /** A quiet word at the end, such as a setting's present value. */
  value?: string;
  /** In place of the chevron that a row with `onPress` has. Such a row holds no other button. */
  trailing?: ReactNode;
}

export function Row({ title, detail, icon, colour, leading, value, trailing, ...tap }: RowProps) {
  const { small, crowded, compact } = useTheme();
  // Any larger, and a name beside its picture would break inside a word.
  const largest = small && leading ? 1.5 : undefined;
  const content = (
    <>
      {leading}
      {icon && !crowded && <IconDisc icon={icon} colour={colour} size={compact ? 36 : 44} />}
      <View style={styles.words}>
        <Text variant="strong" colour={colour} maxFontSizeMultiplier={largest}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour="quiet" maxFontSizeMultiplier={largest}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? <Text colour="quiet">{value}</Text> : null}
      {trailing ?? (tap.onPress && <Icon name="chevron-forward" colour="quiet" size={18} />)}
    </>
  );
  return tap.onPress ? (
    <Tap {...tap} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'leading' | 'disabled'
> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const { colours } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        on && styles.trackOn,
        { backgroundColor: on ? colours.action : colours.divider },
      ]}
    >
      <Disc fill={on ? 'onAccent' : 'quiet'} size={24}>
        {on && <Icon name="checkmark" colour="action" size={16} />}
      </Disc>
    </View>
  );
  return (
    <Row {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={track} />
  );
}

/** One of the rows of a radio group. */
export function OptionRow({ chosen, ...row }: RowProps & { chosen: boolean }) {
  const mark = chosen ? (
    <Icon name="checkmark-circle" colour="action" size={28} />
  ) : (
    <Icon name="ellipse-outline" colour="quiet" size={28} />
  );
  return <Row {...row} role="radio" aria-checked={chosen} trailing={mark} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    minHeight: target.main,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  track: { width: 52, padding: space.xs, borderRadius: radius.capsule },
  trackOn: { alignItems: 'flex-end' },
});
