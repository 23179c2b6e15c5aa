import { useEffect, useId } from 'react';
import { Modal as SystemModal, type ModalProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { FULL_SCALE, LargestScale } from './Confined';
import { useBackGesture } from './use-back-gesture';

/** The topmost first. */
const opened = createStore<string[]>(() => []);

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    opened.setState((ids) => [id, ...ids], true);
    return () => opened.setState((ids) => ids.filter((each) => each !== id), true);
  }, [id]);
  return useStore(opened, (ids) => ids.indexOf(id) > 0);
}

/** Reaches under the status bar, and turns with an iPhone, which would otherwise be forced upright. */
export function Modal({ children, ...props }: ModalProps & { onRequestClose: () => void }) {
  useBackGesture(props.onRequestClose);
  return (
    <SystemModal
      aria-hidden={useIsCovered()}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    >
      <LargestScale value={FULL_SCALE}>{children}</LargestScale>
    </SystemModal>
  );
}
