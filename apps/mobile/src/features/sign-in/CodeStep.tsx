import { CODE_DIGITS, CODE_MINUTES } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { useState } from 'react';
import { Banner, Button, InlineError, Text } from '../../design-system';
import { useClient } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { CodeField } from './CodeField';
import { Retry } from './Retry';
import { Step, StepButtons } from './Step';

interface Props {
  email: string;
  /** The code was right, and the address is new. */
  onNoAccount: (code: string) => void;
}

export function CodeStep({ email, onNoAccount }: Props) {
  const { emailSignIn, signIn, notices } = useClient();
  const [entry, setEntry] = useState<{ code: string; error?: string }>({ code: '' });

  const check = useAction(async (code: string) => {
    try {
      await signIn(await emailSignIn.verify(code));
    } catch (error) {
      const refusal = error instanceof Refusal ? error : undefined;
      if (refusal?.code === 'no_account') onNoAccount(code);
      else if (refusal?.field === 'code') setEntry({ code: '', error: refusal.message });
      else throw error;
    }
  });
  const resend = useAction(async () => {
    await emailSignIn.sendCode(email);
    notices.show({ tone: 'good', text: 'A new code is on its way.' });
  });

  function enter(code: string) {
    setEntry({ code });
    if (code.length === CODE_DIGITS) check.run(code);
  }

  return (
    <Step
      title="Check your email"
      text={
        <>
          Enter the {CODE_DIGITS} digits sent to <Text variant="strong">{email}</Text>. They work
          for {CODE_MINUTES} minutes.
        </>
      }
    >
      <CodeField {...entry} onChange={enter} />
      <StepButtons>
        {check.busy && <Banner tone="info" icon="hourglass" text="Checking…" />}
        <Retry error={check.error} onPress={() => check.run(entry.code)} />
        <Button
          look="plain"
          icon="refresh"
          label="Send a new code"
          busy={resend.busy}
          onPress={() => resend.run()}
        />
        <InlineError message={resend.error} />
        <Button
          look="plain"
          icon="arrow-back"
          label="Change address"
          onPress={emailSignIn.changeAddress}
        />
      </StepButtons>
    </Step>
  );
}
