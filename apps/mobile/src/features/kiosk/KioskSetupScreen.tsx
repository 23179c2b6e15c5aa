import { displayName } from '@goodcheck/contracts/accounts';
import { createKiosk, kioskPin } from '@goodcheck/contracts/kiosk';
import { planLimits } from '@goodcheck/rules/plans';
import { useState } from 'react';
import { z } from 'zod';
import { ActionButton, Banner, Card, FormField, Row, Section } from '../../design-system';
import { useClient, useHub, usePlatform, useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { useCheckedForm } from '../../shell/use-checked-form';
import { lockOutlook } from './LockRow';
import { pinInput } from './pin-input';

const fields = z
  .object({ name: displayName, pin: kioskPin, repeat: kioskPin })
  .refine(({ pin, repeat }) => pin === repeat, {
    path: ['repeat'],
    error: 'The PINs don’t match.',
  });

export function KioskSetupScreen() {
  const hub = useHub();
  const { kiosk } = useClient();
  const { api } = useStation();
  const { newId, deviceName } = usePlatform();
  const [clientId] = useState(newId);
  const seats = planLimits[hub.plan].members;
  const full = hub.members.length >= seats;

  const { form, submit } = useCheckedForm(
    fields,
    { name: '', pin: '', repeat: '' },
    async ({ name, pin }) => {
      const body = { clientId, name, deviceName };
      const session = await api.call(createKiosk, { params: { id: hub.id }, body });
      await kiosk.start(session, hub.id, pin);
    },
  );
  const { control } = form;

  const footer = (
    <ActionButton
      icon="lock-closed"
      label="Start kiosk mode"
      disabled={full && !submit.error}
      action={submit}
    />
  );

  return (
    <Page title="Kiosk setup" subtitle="Make this device a shared radio" footer={footer}>
      {full && !submit.busy && (
        <Banner tone="warning" text={`All ${seats} seats are taken, and a kiosk needs one.`} />
      )}
      <FormField control={control} name="name" label="Name on the radio" placeholder="Gate 2" />
      <FormField
        {...pinInput}
        control={control}
        name="pin"
        label="PIN"
        placeholder="4 to 8 digits"
      />
      <FormField
        {...pinInput}
        control={control}
        name="repeat"
        label="Repeat PIN"
        onSubmitEditing={() => submit.run()}
      />
      <Section title="What happens">
        <Card rows>
          <Row
            icon="log-out-outline"
            title="You will be signed out here"
            detail="The device takes a seat of its own, with no restricted channels."
          />
          <Row icon="keypad-outline" title="Only the PIN ends it" detail={lockOutlook} />
        </Card>
      </Section>
    </Page>
  );
}
