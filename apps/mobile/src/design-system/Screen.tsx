import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Confined } from './Confined';
import { Text } from './Text';
import { useTheme } from './theme';
import { CONTENT_WIDTH, space } from './tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the header's end. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.fill}>
        <Text role="heading" variant={onBack ? 'heading' : 'display'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself. */
  scroll?: boolean;
  /** The tab bar is below it, and keeps it clear of the home bar. */
  inTab?: boolean;
}

/** The frame of every screen: safe areas, margins, reading width, scrolling and the keyboard. */
export function Screen({ header, footer, scroll = true, inTab, children }: ScreenProps) {
  const { colours, compact } = useTheme();
  const margin = compact ? space.sm : space.md;
  const column = [styles.column, { paddingHorizontal: margin }];
  return (
    <SafeAreaView
      edges={inTab ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colours.page }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? (
          <View style={[column, { paddingTop: margin, paddingBottom: margin / 2 }]}>
            <Confined>{header}</Confined>
          </View>
        ) : null}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={[column, styles.footer, { paddingBottom: margin }]}>
            <Confined>{footer}</Confined>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  scrolled: {
    flexGrow: 1,
    gap: space.md + space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  footer: { gap: space.sm, paddingTop: space.sm },
});
