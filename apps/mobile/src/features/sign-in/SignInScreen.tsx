import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '../../shell/context';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { NameStep } from './NameStep';

/** These steps are in no navigator, so Android's Back would leave the app. */
function useBackToAddress() {
  const { emailSignIn } = useClient();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      emailSignIn.changeAddress();
      return true;
    });
    return () => back.remove();
  }, [emailSignIn]);
}

function StepsAfterSending({ email }: { email: string }) {
  const [codeOfNewAddress, setCodeOfNewAddress] = useState<string>();
  useBackToAddress();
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
