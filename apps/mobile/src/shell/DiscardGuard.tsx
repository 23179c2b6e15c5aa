import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Confirm } from '../design-system';

/** Asks before its screen closes on work that is not saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <Confirm
      title="Discard changes?"
      text="What you entered here has not been saved."
      confirmLabel="Discard"
      action={{ run: () => navigation.dispatch(held), busy: false }}
      onClose={() => setHeld(undefined)}
    />
  );
}
