import { Modal as SystemModal, type ModalProps } from 'react-native';
import { useBackGesture } from './use-back-gesture';

/** Reaches under the status bar, and turns with an iPhone, which would otherwise be forced upright. */
export function Modal(props: ModalProps & { onRequestClose: () => void }) {
  useBackGesture(props.onRequestClose);
  return (
    <SystemModal
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
