import type { Overlay } from '@goodcheck/client/keys/port';
import { palettes } from '../../design-system/tokens';
import type { Handset } from '../handset/port';

const { raised, text, action, good, warning, onAccent } = palettes.dark;
const looks = {
  ready: { fill: raised, ink: text },
  talking: { fill: action, ink: onAccent },
  listening: { fill: good, ink: onAccent },
  blocked: { fill: raised, ink: warning },
};

export const createOverlay = (handset: Handset): Overlay => ({
  allowed: () => handset.canDrawOverlay(),
  requestPermission: () => handset.openOverlaySettings(),
  show: (face) => void handset.setOverlay(face && { label: face.label, ...looks[face.look] }),
  onTouch(listener) {
    const touches = handset.addListener('onOverlayTouch', ({ phase }) =>
      listener(phase === 'down'),
    );
    return () => touches.remove();
  },
});
