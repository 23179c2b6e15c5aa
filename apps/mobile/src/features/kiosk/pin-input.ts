import type { TextInputProps } from 'react-native';

/** On a shared device, nothing may offer to remember the PIN. */
export const pinInput = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies TextInputProps;
