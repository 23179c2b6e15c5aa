import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { Header, Screen, type HeaderProps, type ScreenProps } from '../design-system';

type Props = Omit<HeaderProps, 'onBack'> & Omit<ScreenProps, 'header' | 'inTab'>;

/** A screen on the stack: a titled header, with Back when there is a screen under it. */
export function Page({ title, subtitle, actions, ...screen }: Props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const first = useNavigationState(({ routes }) => routes[0]?.key === key);
  const onBack = first ? undefined : () => navigation.goBack();
  return (
    <Screen
      {...screen}
      header={<Header title={title} subtitle={subtitle} actions={actions} onBack={onBack} />}
    />
  );
}
