import { CODE_DIGITS } from '@goodcheck/contracts/accounts';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { InlineError, space, target, Text, useTheme } from '../../design-system';

interface Props {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** A code may be pasted with spaces or the email's words around it, or typed in wide digits. */
const digitsIn = (text: string) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);

/** One unseen field lies over the boxes, so that pasting, autofill and screen readers all work. */
export function CodeField({ code, error, onChange }: Props) {
  const { colours, compact } = useTheme();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(code.length, CODE_DIGITS - 1) : null;
  const outline = error ? colours.danger : colours.divider;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" colour="quiet" style={styles.label}>
        Code
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGITS }, (_, at) => (
            <View
              key={at}
              style={[
                styles.box,
                {
                  minHeight: target.main + (compact ? 0 : space.sm),
                  backgroundColor: colours.card,
                  borderColor: at === cursor ? colours.action : outline,
                },
              ]}
            >
              <Text variant="title">{code[at]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(digitsIn(text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  label: { paddingHorizontal: space.sm },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: space.md,
  },
  // iOS ignores touches on anything fainter, and Safari zooms in on anything smaller.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
