import { inviteUses, updateInvite, type Invite } from '@goodcheck/contracts/invites';
import { useState } from 'react';
import { z } from 'zod';
import {
  ActionButton,
  Card,
  Choice,
  FormField,
  InlineError,
  Row,
  Section,
  Sheet,
} from '../../design-system';
import { useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { useCheckedForm } from '../../shell/use-checked-form';
import { usage } from './invite-words';

const lifetimes = [
  { value: 1, label: '1 hour' },
  { value: 24, label: '1 day' },
  { value: 7 * 24, label: '7 days' },
  { value: 30 * 24, label: '30 days' },
];

const typedLimit = z.object({
  maxUses: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(inviteUses.nullable()),
});

const paramsOf = ({ hubId, id }: Invite) => ({ id: hubId, inviteId: id });

function LimitSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { liveHub } = useStation();
  const { form, submit } = useCheckedForm(
    typedLimit,
    { maxUses: String(invite.maxUses ?? '') },
    (body) => liveHub.change(updateInvite, { params: paramsOf(invite), body }).then(onClose),
  );
  return (
    <Sheet title="Limit uses" onClose={onClose}>
      <FormField
        control={form.control}
        name="maxUses"
        label="People who can join with it"
        placeholder="No limit"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label="Save" action={submit} />
    </Sheet>
  );
}

/** How long an invite lasts, and for how many. A change keeps its code. */
export function InviteTerms({ invite }: { invite: Invite }) {
  const { liveHub } = useStation();
  const [limiting, setLimiting] = useState(false);
  const setLifetime = useAction((expiresInHours: number) =>
    liveHub.change(updateInvite, { params: paramsOf(invite), body: { expiresInHours } }),
  );
  return (
    <Section title="Expires">
      <Choice
        label="Expires"
        options={lifetimes}
        value={invite.expiresInHours}
        onChange={setLifetime.run}
      />
      <InlineError message={setLifetime.error} />
      <Card rows>
        <Row
          title="Limit uses"
          value={invite.maxUses === null ? 'No limit' : usage(invite)}
          onPress={() => setLimiting(true)}
        />
      </Card>
      {limiting && <LimitSheet invite={invite} onClose={() => setLimiting(false)} />}
    </Section>
  );
}
