import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Header, Screen, useTheme, type HeaderProps, type ScreenProps } from '../design-system';
import { TalkBar } from '../features/radio/TalkBar';
import { useStation } from './context';

interface Props extends Omit<HeaderProps, 'onBack'>, Omit<ScreenProps, 'header' | 'inTab'> {
  /** A page with no talk bar of its own gets one while on air, so there is always a way to stop. */
  hasTalkBar?: boolean;
}

/** A screen on the stack: a titled header, with Back when there is a screen under it. */
export function Page({ title, subtitle, actions, footer, hasTalkBar, ...screen }: Props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const first = useNavigationState(({ routes }) => routes[0]?.key === key);
  const onBack = first ? undefined : () => navigation.goBack();
  const { wide } = useTheme();
  const onAir = useStore(useStation().radio.state, ({ transmission }) => transmission !== null);
  const talkBar = onAir && !wide && !hasTalkBar && <TalkBar />;
  return (
    <Screen
      {...screen}
      header={<Header title={title} subtitle={subtitle} actions={actions} onBack={onBack} />}
      footer={
        (talkBar || footer) && (
          <>
            {talkBar}
            {footer}
          </>
        )
      }
    />
  );
}
