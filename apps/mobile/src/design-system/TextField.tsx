import { useState, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FULL_SCALE } from './Confined';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, target, typeScale } from './tokens';
import { useAnnouncement } from './use-announcement';

/** What went wrong, beside the control that it is about. */
export function InlineError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" colour="danger" size={18} />
      <Text variant="small" colour="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface Props extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...input }: Props) {
  const { colours, compact, crowded } = useTheme();
  const [focused, setFocused] = useState(false);
  const outline = focused ? colours.action : colours.divider;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" colour="quiet" style={styles.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.quiet}
        // A field cannot wrap, so any larger would cut off even a short address.
        maxFontSizeMultiplier={crowded ? 1.5 : FULL_SCALE}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          {
            color: colours.text,
            backgroundColor: colours.card,
            borderColor: error ? colours.danger : outline,
            minHeight: compact ? target.usual : target.main,
          },
          style,
        ]}
      />
      <InlineError message={error} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Checked> extends Props {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** A text field of a form from `useCheckedForm`. */
export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  onChangeText,
  ...rest
}: FormFieldProps<Values, Checked>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- the web has no `submitBehavior`
      blurOnSubmit={!rest.onSubmitEditing}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  label: { paddingHorizontal: space.sm },
  input: {
    ...typeScale.lead,
    paddingHorizontal: space.md + space.xs,
    borderWidth: 2,
    borderRadius: radius.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  errorText: { flex: 1 },
});
