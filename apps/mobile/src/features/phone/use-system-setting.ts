import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../shell/context';

/** Something that the user changes outside the app, so it is read again on each return. */
export function useSystemSetting<T>(read: () => T | Promise<T>): [T | undefined, () => void] {
  const { onForeground } = usePlatform();
  const [value, setValue] = useState<T>();
  const refresh = useCallback(() => void Promise.resolve(read()).then(setValue), [read]);
  useEffect(() => {
    refresh();
    return onForeground(refresh);
  }, [refresh, onForeground]);
  return [value, refresh];
}
