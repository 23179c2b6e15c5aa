import type { FloatingButton } from '@goodcheck/client/keys/floating-button';
import { useStore } from 'zustand';
import { Row, SwitchRow } from '../../design-system';

export function FloatingButtonRows({ button }: { button: FloatingButton }) {
  const { wanted, allowed } = useStore(button.state);
  return (
    <>
      <SwitchRow
        icon="albums-outline"
        title="Floating button"
        detail="Talk from on top of other apps"
        on={wanted}
        onChange={button.setWanted}
      />
      {wanted && !allowed && (
        <Row
          icon="warning"
          colour="warning"
          title="Allow display over other apps"
          detail="Android hides the floating button until you do"
          onPress={() => button.setWanted(true)}
        />
      )}
    </>
  );
}
