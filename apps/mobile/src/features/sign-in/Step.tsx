import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo, Screen, space, Text, useTheme } from '../../design-system';

interface Props {
  /** In place of the logo, where there is room. */
  picture?: ReactNode;
  title: string;
  text: ReactNode;
}

/** The frame of each step of signing in. */
export function Step({ picture, title, text, children }: PropsWithChildren<Props>) {
  const { compact, wide } = useTheme();
  return (
    <Screen>
      <View
        style={[
          styles.column,
          wide && styles.centred,
          { gap: compact ? space.sm + space.xs : space.lg },
        ]}
      >
        {!compact &&
          (picture ?? (
            <View style={styles.logo}>
              <Logo size={64} />
            </View>
          ))}
        <View style={styles.words}>
          <View style={styles.titleLine}>
            {compact && <Logo size={40} />}
            <Text role="heading" variant={compact ? 'title' : 'display'} style={styles.title}>
              {title}
            </Text>
          </View>
          <Text colour="quiet">{text}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

export function StepButtons({ children }: PropsWithChildren) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: space.sm },
  centred: { justifyContent: 'center', paddingTop: space.xl, paddingBottom: space.xl },
  logo: { paddingTop: space.xl, paddingLeft: space.sm },
  words: { gap: space.sm, paddingHorizontal: space.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  buttons: { gap: space.sm },
});
