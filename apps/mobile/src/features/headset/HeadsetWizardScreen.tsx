import type { Wizard } from '@goodcheck/client/keys/wizard';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useStation } from '../../shell/context';
import { ButtonsStep } from './ButtonsStep';
import { HoldStep } from './HoldStep';
import { ModeStep } from './ModeStep';
import { TestStep } from './TestStep';

function CurrentStep({ wizard }: { wizard: Wizard }) {
  const state = useStore(wizard.state);
  switch (state.step) {
    case 'buttons':
      return <ButtonsStep wizard={wizard} state={state} />;
    case 'hold':
      return <HoldStep wizard={wizard} state={state} />;
    case 'mode':
      return <ModeStep wizard={wizard} state={state} />;
    case 'test':
      return <TestStep wizard={wizard} state={state} />;
  }
}

export function HeadsetWizardScreen() {
  const { keys } = useStation();
  const [wizard, setWizard] = useState<Wizard>();
  // No key talks while a wizard listens, so it must not live on under another screen.
  useFocusEffect(
    useCallback(() => {
      const started = keys.startWizard();
      setWizard(started);
      return started.close;
    }, [keys]),
  );
  return wizard && <CurrentStep wizard={wizard} />;
}
