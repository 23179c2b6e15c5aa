import { useState } from 'react';
import { Button, Card, OptionRow, Row } from '../../design-system';
import type { StepProps } from './step-props';
import { StepPage } from './StepPage';
import { findingWords, modeWords } from './words';

export function ModeStep({ wizard, state: { button, verdict } }: StepProps<'mode'>) {
  const [best] = verdict.modes;
  const [chosen, setChosen] = useState(best);
  const footer = (
    <Button label="Test it" onPress={() => wizard.dispatch({ type: 'test', mode: chosen })} />
  );

  return (
    <StepPage
      step={3}
      mark={{ icon: modeWords[chosen].icon, stage: 'active' }}
      title={`Suggested: ${modeWords[best].name}`}
      text={findingWords[verdict.finding]}
      footer={footer}
    >
      <Card rows role="radiogroup" aria-label="Mode">
        {verdict.modes.map((mode) => (
          <OptionRow
            key={mode}
            chosen={mode === chosen}
            icon={modeWords[mode].icon}
            title={modeWords[mode].name}
            detail={modeWords[mode].how}
            onPress={() => setChosen(mode)}
          />
        ))}
      </Card>
      <Card rows>
        <Row
          icon="refresh"
          title="Check the hold again"
          onPress={() => wizard.dispatch({ type: 'choose', button })}
        />
        <Row
          icon="swap-horizontal"
          title="Choose another button"
          onPress={() => wizard.dispatch({ type: 'restart' })}
        />
      </Card>
    </StepPage>
  );
}
