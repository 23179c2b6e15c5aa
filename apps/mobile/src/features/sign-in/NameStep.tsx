import { updateMe } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { Button, Text } from '../../design-system';
import { useClient } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';
import { NameField } from './NameField';
import { Retry } from './Retry';
import { Step, StepButtons } from './Step';

export function NameStep({ email, code }: { email: string; code: string }) {
  const { emailSignIn, signIn, notices } = useClient();

  async function create({ displayName }: { displayName: string }) {
    try {
      await signIn(await emailSignIn.verify(code, displayName));
    } catch (error) {
      if (!(error instanceof Refusal && error.field === 'code')) throw error;
      notices.show({ tone: 'warning', text: error.message });
      emailSignIn.changeAddress();
    }
  }
  const { form, submit } = useCheckedForm(updateMe.body, { displayName: '' }, create);

  return (
    <Step
      title="New here?"
      text={
        <>
          There is no account for <Text variant="strong">{email}</Text>. To create one, give the
          name that your crew calls you by.
        </>
      }
    >
      <NameField control={form.control} onDone={submit.run} />
      <StepButtons>
        <Retry error={submit.error} onPress={submit.run} />
        <Button label="Create account" busy={submit.busy} onPress={() => submit.run()} />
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
