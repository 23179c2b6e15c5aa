import { kioskPin } from '@goodcheck/contracts/kiosk';
import { SECOND } from '@goodcheck/rules/clock';
import { z } from 'zod';
import { useStore } from 'zustand';
import { ActionButton, Banner, FormField, Sheet, Text } from '../../design-system';
import { useClient } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';
import { useNow } from '../../shell/use-now';
import { stopwatch } from '../../shell/words';
import { pinInput } from './pin-input';

const fields = z.object({ pin: kioskPin });

function Wait({ until }: { until: number }) {
  const left = stopwatch(until - useNow(SECOND));
  return <Banner tone="warning" icon="time" text={`Too many wrong PINs. Try again in ${left}.`} />;
}

export function ExitKioskSheet({ onClose }: { onClose: () => void }) {
  const { kiosk } = useClient();
  const { retryAt } = useStore(kiosk.state);
  const { form, submit } = useCheckedForm(fields, { pin: '' }, ({ pin }) =>
    kiosk.end(pin).finally(clear),
  );
  function clear(): void {
    form.setValue('pin', '');
  }

  return (
    <Sheet title="Exit kiosk mode" onClose={onClose}>
      {retryAt ? (
        <Wait until={retryAt} />
      ) : (
        <>
          <FormField
            {...pinInput}
            autoFocus
            control={form.control}
            name="pin"
            label="Admin PIN"
            onSubmitEditing={() => submit.run()}
          />
          <ActionButton icon="lock-open" label="Unlock" action={submit} />
          <Text variant="small" colour="quiet" centred>
            This signs the device out and frees its seat.
          </Text>
        </>
      )}
    </Sheet>
  );
}
