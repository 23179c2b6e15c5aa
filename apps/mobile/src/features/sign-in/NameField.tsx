import type { Control } from 'react-hook-form';
import { FormField } from '../../design-system';

interface Props {
  control: Control<{ displayName: string }>;
  onDone: () => void;
}

export function NameField({ control, onDone }: Props) {
  return (
    <FormField
      control={control}
      name="displayName"
      label="Your name"
      placeholder="A name or a role"
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={onDone}
    />
  );
}
