import { HOLD_MS, isVoice } from '@goodcheck/client/keys/judge';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Button, Card, Row } from '../../design-system';
import { usePlatform } from '../../shell/context';
import { useNow } from '../../shell/use-now';
import { StageMark } from './StageMark';
import type { StepProps } from './step-props';
import { StepPage } from './StepPage';

export function HoldStep({ wizard, state: { button, press, levelsUp } }: StepProps<'hold'>) {
  const { microphone } = useStore(usePlatform().sound.state);
  const heard = isVoice(levelsUp);
  const now = useNow(250);
  const holding = press && (now - press.at > HOLD_MS ? 'Now let go' : 'Keep holding and counting');
  const footer = (
    <Button
      look="plain"
      label="Nothing happens"
      onPress={() => wizard.dispatch({ type: 'noHold' })}
    />
  );

  return (
    <StepPage
      step={2}
      mark={{ icon: 'mic', stage: press ? 'active' : 'waiting' }}
      title="Count aloud to ten"
      text="Nobody hears this step."
      footer={footer}
    >
      {microphone !== 'ready' && (
        <Banner tone="warning" text="The microphone is off, so only the button is checked." />
      )}
      <Card rows tabIndex={0} aria-live="polite">
        <Row
          leading={<StageMark icon="mic" stage={heard ? 'done' : 'waiting'} />}
          title={heard ? 'The microphone hears you' : 'Start counting'}
        />
        <Row
          leading={<StageMark icon="hand-left" stage={press ? 'active' : 'waiting'} />}
          title={holding ?? 'Hold the button from five to ten'}
          detail={button.name}
        />
      </Card>
      {Platform.OS === 'android' && button.kind === 'media' && (
        <Banner tone="info" text="Turn the screen off first, as it will be in your pocket." />
      )}
    </StepPage>
  );
}
