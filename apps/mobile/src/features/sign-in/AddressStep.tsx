import { requestCode } from '@goodcheck/contracts/accounts';
import { startPasskeySignIn, verifyPasskey } from '@goodcheck/contracts/passkeys';
import { Button, FormField, InlineError } from '../../design-system';
import type { Passkeys } from '../../platform/passkeys/port';
import { useClient, usePlatform } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { useCheckedForm } from '../../shell/use-checked-form';
import { useLinkedInvite } from '../invites/held-invite';
import { RadioCheck } from './RadioCheck';
import { Retry } from './Retry';
import { Step, StepButtons } from './Step';

function PasskeyButton({ passkeys }: { passkeys: Passkeys }) {
  const { api, signIn } = useClient();
  const { deviceName } = usePlatform();
  const { run, busy, error } = useAction(async () => {
    const credential = await passkeys.sign(await api.call(startPasskeySignIn));
    if (credential)
      await signIn(await api.call(verifyPasskey, { body: { credential, deviceName } }));
  });
  return (
    <>
      <Button
        look="plain"
        icon="finger-print"
        label="Use a passkey"
        busy={busy}
        onPress={() => run()}
      />
      <InlineError message={error} />
    </>
  );
}

export function AddressStep({ email }: { email: string }) {
  const { emailSignIn } = useClient();
  const { passkeys, OtherSignIn } = usePlatform();
  const invited = useLinkedInvite();
  const { form, submit } = useCheckedForm(requestCode.body, { email }, (values) =>
    emailSignIn.sendCode(values.email),
  );
  return (
    <Step
      picture={<RadioCheck />}
      title="Goodcheck"
      text={
        invited
          ? 'You are invited to your crew’s radio. Join with your email, no password.'
          : 'The radio for your whole crew. Sign in or get started with your email, no password.'
      }
    >
      <FormField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <StepButtons>
        <Retry error={submit.error} onPress={submit.run} />
        <Button label="Send code" busy={submit.busy} onPress={() => submit.run()} />
        {passkeys && <PasskeyButton passkeys={passkeys} />}
      </StepButtons>
      {OtherSignIn && <OtherSignIn />}
    </Step>
  );
}
