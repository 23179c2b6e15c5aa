import type { AccessibilityActionEvent } from 'react-native';

/** Props that open a menu by long press, right click, the menu key, or a screen reader's action. */
export const menuGestures = (open: () => void) => ({
  onLongPress: open,
  delayLongPress: 350,
  onContextMenu(event: { preventDefault: () => void }) {
    event.preventDefault();
    open();
  },
  accessibilityActions: [{ name: 'longpress', label: 'React or copy' }],
  onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'longpress') open();
  },
});
