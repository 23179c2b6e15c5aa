import { StyleSheet } from 'react-native';
import { Disc, Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { InlineError } from './TextField';
import { useTheme } from './theme';
import { radius, space, target, type Colour } from './tokens';

const looks = {
  /** A screen's main action. */
  primary: { fill: 'action', ink: 'onAccent' },
  /** On the page. */
  plain: { fill: 'card', ink: 'text' },
  /** On a card. */
  raised: { fill: 'raised', ink: 'text' },
  inverse: { fill: 'text', ink: 'page' },
  good: { fill: 'good', ink: 'onAccent' },
  danger: { fill: 'danger', ink: 'onAccent' },
} satisfies Record<string, { fill: Colour; ink: Colour }>;

interface Props extends TapProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof looks;
}

export function Button({
  label,
  icon,
  look = 'primary',
  busy,
  style,
  onPress,
  ...rest
}: Props & { busy?: boolean }) {
  const { colours, compact } = useTheme();
  const { fill, ink } = looks[look];
  return (
    <Tap
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colours[fill], minHeight: compact ? target.usual : target.main },
        style,
      ]}
    >
      {busy ? <Spinner colour={ink} /> : icon && <Icon name={icon} colour={ink} />}
      <Text variant="strong" colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** What `useAction` gives. */
export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed, in the user's words. Show it beside the control. */
  error?: string;
}

/** Runs an action, under the reason why it last failed. */
export function ActionButton({ action, ...button }: Props & { action: Action }) {
  return (
    <>
      <InlineError message={action.error} />
      <Button {...button} busy={action.busy} onPress={() => action.run()} />
    </>
  );
}

/** An icon in a circle. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  look = 'plain',
  size = target.usual,
  style,
  ...rest
}: Props & { icon: IconName; size?: number }) {
  const { fill, ink } = looks[look];
  return (
    <Tap aria-label={label} {...rest} style={[styles.round, style]}>
      <Disc fill={fill} size={size}>
        <Icon name={icon} colour={ink} size={Math.round(size * 0.46)} />
      </Disc>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.capsule,
  },
  label: { flexShrink: 1 },
  round: { borderRadius: radius.capsule },
});
