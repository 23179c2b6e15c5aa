import { useState } from 'react';
import { Confirm, IconButton, type IconName } from '../design-system';
import { useAction } from './use-action';

interface Props {
  icon: IconName;
  /** Together they name the button: "Sign out", "Browser on Mac". */
  verb: string;
  what: string;
  consequence: string;
  remove: () => void | Promise<void>;
}

/** Ends a row, and asks before it removes what the row stands for. */
export function RemoveButton({ icon, verb, what, consequence, remove }: Props) {
  const [asking, setAsking] = useState(false);
  const action = useAction(async () => {
    await remove();
    setAsking(false);
  });
  return (
    <>
      <IconButton
        look="raised"
        icon={icon}
        label={`${verb} ${what}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`${verb} ${what}?`}
          text={consequence}
          confirmLabel={verb}
          action={action}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
