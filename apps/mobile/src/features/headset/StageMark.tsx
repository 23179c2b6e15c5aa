import { IconDisc, type IconName } from '../../design-system';

const accents = { waiting: undefined, active: 'action', done: 'good' } as const;

export interface Mark {
  icon: IconName;
  stage: keyof typeof accents;
}

/** Stands for something that the wizard waits for the user to do. */
export function StageMark({ icon, stage, size }: Mark & { size?: number }) {
  return (
    <IconDisc icon={stage === 'done' ? 'checkmark' : icon} accent={accents[stage]} size={size} />
  );
}
