import { useCallback, useEffect, useId, useRef } from 'react';
import type { ViewProps } from 'react-native';
import { navigationRef } from '../../../navigation/routes';
import { usePlatform, useStation } from '../../../shell/context';
import { isAsleep } from '../status';
import { Hold } from './Hold';

const SCREEN_READER = 'screen reader';

/** Anything on screen that talks while held. It lets go as soon as the user can no longer see it. */
export function TalkKey({ replyOn, ...view }: ViewProps & { replyOn?: string }) {
  const { radio } = useStation();
  const { onForeground, sound } = usePlatform();
  const id = useId();
  const held = useRef(new Set<string>());

  function down(by: string) {
    if (isAsleep(radio.state.getState())) return;
    held.current.add(by);
    radio.press(id + by, replyOn);
  }
  /** A browser allows sound only as a touch ends. */
  function wake() {
    if (!isAsleep(radio.state.getState())) return;
    radio.setOn(true);
    void sound.open();
  }
  const up = useCallback(
    (by?: string) => {
      for (const each of by ? [by] : [...held.current]) {
        if (held.current.delete(each)) radio.release(id + each);
      }
    },
    [radio, id],
  );

  useEffect(() => {
    const stops = [
      navigationRef.addListener('state', () => up()),
      onForeground((inFront) => {
        if (!inFront) up();
      }),
      up,
    ];
    return () => stops.forEach((stop) => stop());
  }, [onForeground, up]);

  return (
    <Hold
      aria-label="Push to talk"
      {...view}
      onDown={down}
      onUp={up}
      onTap={wake}
      onToggle={() => {
        const stopping = held.current.has(SCREEN_READER) && radio.state.getState().transmission;
        up(SCREEN_READER);
        if (!stopping || stopping.kind === 'latch') down(SCREEN_READER);
        wake();
      }}
    />
  );
}
