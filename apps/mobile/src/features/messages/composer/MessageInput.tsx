import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { space, target, typeScale, useTheme } from '../../../design-system';

const PADDING = (target.usual - typeScale.body.lineHeight) / 2;

interface Props extends TextInputProps {
  ref: Ref<TextInput>;
  /** In a browser, Enter without Shift. A phone's return key makes a new line. */
  onEnter: () => void;
}

/** Grows with its text, up to a few lines. */
export function MessageInput({ onEnter, ...input }: Props) {
  const { colours, compact } = useTheme();

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  }

  const maxHeight = 2 * PADDING + (compact ? 3 : 6) * typeScale.body.lineHeight;
  return (
    <TextInput
      multiline
      aria-label="Message"
      placeholderTextColor={colours.quiet}
      {...input}
      {...(Platform.OS === 'web' && { numberOfLines: 1, onKeyPress })}
      style={[styles.input, { color: colours.text, maxHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.body,
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
    flex: 1,
    paddingVertical: PADDING,
    paddingHorizontal: space.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
