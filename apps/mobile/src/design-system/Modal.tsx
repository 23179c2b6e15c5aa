import { Modal as SystemModal, type ModalProps } from 'react-native';

/** Reaches under the status bar, and turns with an iPhone, which would otherwise be forced upright. */
export function Modal(props: ModalProps) {
  return (
    <SystemModal
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
