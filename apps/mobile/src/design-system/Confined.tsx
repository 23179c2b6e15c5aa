import { createContext, type PropsWithChildren } from 'react';
import { useTheme } from './theme';

export const FULL_SCALE = 2;
const CONFINED_SCALE = { small: 1.2, usual: 1.5 };

/** How far text follows the system's size. */
export const LargestScale = createContext(FULL_SCALE);

/** For what cannot scroll away: its text stops growing sooner, and leaves room for the rest. */
export function Confined({ children }: PropsWithChildren) {
  const { small } = useTheme();
  return <LargestScale value={CONFINED_SCALE[small ? 'small' : 'usual']}>{children}</LargestScale>;
}
