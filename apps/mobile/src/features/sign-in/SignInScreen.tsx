import { useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../shell/context';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { NameStep } from './NameStep';

function StepsAfterSending({ email }: { email: string }) {
  const [codeOfNewAddress, setCodeOfNewAddress] = useState<string>();
  return codeOfNewAddress ? (
    <NameStep email={email} code={codeOfNewAddress} />
  ) : (
    <CodeStep email={email} onNoAccount={setCodeOfNewAddress} />
  );
}

export function SignInScreen() {
  const { email, sentAt } = useStore(useClient().emailSignIn.state);
  // A new code starts these steps afresh.
  return sentAt === null ? (
    <AddressStep email={email} />
  ) : (
    <StepsAfterSending key={sentAt} email={email} />
  );
}
