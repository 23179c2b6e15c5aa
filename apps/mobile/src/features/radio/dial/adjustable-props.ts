import type { ViewProps } from 'react-native';

export interface AdjustableProps extends ViewProps {
  onStep: (by: number) => void;
}
