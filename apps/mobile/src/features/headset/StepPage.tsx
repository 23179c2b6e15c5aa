import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, Text, useTheme } from '../../design-system';
import { Page } from '../../shell/Page';

const STEPS = [1, 2, 3, 4] as const;

interface Props {
  step: (typeof STEPS)[number];
  title: string;
  text: string;
  footer: ReactNode;
}

/** The frame of each of the wizard's steps. */
export function StepPage({ step, title, text, footer, children }: PropsWithChildren<Props>) {
  const { colours, compact } = useTheme();
  return (
    <Page title="Headset Wizard" subtitle={`Step ${step} of ${STEPS.length}`} footer={footer}>
      {!compact && (
        <View aria-hidden style={styles.progress}>
          {STEPS.map((each) => (
            <View
              key={each}
              style={[
                styles.bar,
                { backgroundColor: each <= step ? colours.action : colours.raised },
              ]}
            />
          ))}
        </View>
      )}
      <View role="alert" style={styles.words}>
        <Text role="heading" aria-level={2} variant={compact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant={compact ? 'small' : 'body'} colour="quiet">
          {text}
        </Text>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  bar: { flex: 1, height: 6, borderRadius: radius.capsule },
  words: { gap: space.xs, paddingHorizontal: space.sm },
});
