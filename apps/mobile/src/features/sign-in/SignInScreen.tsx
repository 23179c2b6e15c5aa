import { Header, Screen } from '../../design-system';
import { usePlatform } from '../../shell/context';

export function SignInScreen() {
  const { OtherSignIn } = usePlatform();
  return <Screen header={<Header title="Goodcheck" />}>{OtherSignIn && <OtherSignIn />}</Screen>;
}
