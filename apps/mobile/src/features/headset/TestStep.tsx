import { headsetName } from '@goodcheck/client/keys/profiles';
import { obstacleText } from '@goodcheck/client/radio/obstacles';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { Banner, Button, Card, FormField, Row } from '../../design-system';
import { useStation } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';
import { channelTitle } from '../../shell/words';
import { StageMark } from './StageMark';
import type { StepProps } from './step-props';
import { StepPage } from './StepPage';
import { modeWords } from './words';

const fields = z.object({ name: headsetName });
const titles = { waiting: 'Ready when you are', active: 'You are on air', done: 'Good check' };

export function TestStep({ wizard, state: { button, mode, passed } }: StepProps<'test'>) {
  const navigation = useNavigation();
  const { channel, transmission, obstacle, setback } = useStore(useStation().radio.state);
  const { form, submit } = useCheckedForm(fields, { name: button.name }, ({ name }) => {
    wizard.save(name);
    navigation.goBack();
    return Promise.resolve();
  });
  const idle = passed ? 'done' : 'waiting';
  const stage = transmission && transmission.phase !== 'asking' ? 'active' : idle;
  const trouble = obstacle ? obstacleText[obstacle] : setback?.text;

  const footer = (
    <Button
      look={passed ? 'primary' : 'plain'}
      label={passed ? 'Save' : 'Save without testing'}
      onPress={() => submit.run()}
    />
  );

  return (
    <StepPage
      step={4}
      mark={{ icon: 'radio', stage }}
      title="Say “radio check”"
      text={modeWords[mode].how}
      footer={footer}
    >
      {trouble && <Banner tone="warning" text={trouble} />}
      <Card rows aria-live="polite">
        <Row
          leading={<StageMark icon="mic" stage={stage} />}
          title={titles[stage]}
          detail={channel && `Goes out on ${channelTitle(channel)}`}
        />
      </Card>
      <FormField
        control={form.control}
        name="name"
        label="Headset name"
        onSubmitEditing={() => submit.run()}
      />
      <Card rows>
        <Row
          icon="refresh"
          title="Start over"
          onPress={() => wizard.dispatch({ type: 'restart' })}
        />
      </Card>
    </StepPage>
  );
}
