import { createContext, type PropsWithChildren } from 'react';
import { useTheme } from './theme';

export const FULL_SCALE = 2;
const CONFINED_SCALE = { small: 1.2, usual: 1.5 };

/** How far text follows the system's size. */
export const LargestScale = createContext(FULL_SCALE);

/** Its text stops growing sooner: for what cannot scroll away, or has no room to wrap. */
export function Confined({ children }: PropsWithChildren) {
  const { small } = useTheme();
  return <LargestScale value={CONFINED_SCALE[small ? 'small' : 'usual']}>{children}</LargestScale>;
}
