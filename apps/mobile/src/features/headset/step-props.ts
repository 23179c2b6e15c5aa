import type { Wizard } from '@goodcheck/client/keys/wizard';
import type { WizardState, WizardStep } from '@goodcheck/client/keys/wizard-steps';

export interface StepProps<Name extends WizardState['step']> {
  wizard: Wizard;
  state: WizardStep<Name>;
}
