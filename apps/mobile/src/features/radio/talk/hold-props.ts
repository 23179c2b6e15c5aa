import type { ViewProps } from 'react-native';

export interface HoldProps extends ViewProps {
  /** `by` names the finger or key, since several can be on it at once. */
  onDown: (by: string) => void;
  /** With no name, all have let go. */
  onUp: (by?: string) => void;
  /** A finger or key came up of its own accord. */
  onTap: () => void;
  /** A screen reader can only tap. */
  onToggle: () => void;
}
