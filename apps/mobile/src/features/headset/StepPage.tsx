import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, Text, useTheme } from '../../design-system';
import { Page } from '../../shell/Page';
import { Emblem } from './Emblem';
import type { Mark } from './StageMark';

const STEPS = [1, 2, 3, 4] as const;

interface Props {
  step: (typeof STEPS)[number];
  mark: Mark;
  title: string;
  text: string;
  footer: ReactNode;
}

/** The frame of each of the wizard's steps. */
export function StepPage({ step, mark, title, text, footer, children }: PropsWithChildren<Props>) {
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
      {!compact && <Emblem {...mark} />}
      <View role="alert" style={styles.words}>
        <Text
          role="heading"
          aria-level={2}
          variant={compact ? 'heading' : 'title'}
          centred={!compact}
        >
          {title}
        </Text>
        <Text variant={compact ? 'small' : 'body'} colour="quiet" centred={!compact}>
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
