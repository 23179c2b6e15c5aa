import { Disc, Icon, type IconName } from '../../design-system';

const stageFills = { waiting: 'raised', active: 'action', done: 'good' } as const;

export interface Mark {
  icon: IconName;
  stage: keyof typeof stageFills;
}

/** Stands for something that the wizard waits for the user to do. */
export function StageMark({ icon, stage, size = 44 }: Mark & { size?: number }) {
  return (
    <Disc fill={stageFills[stage]} size={size}>
      <Icon
        name={stage === 'done' ? 'checkmark' : icon}
        colour={stage === 'waiting' ? 'text' : 'onAccent'}
        size={size / 2}
      />
    </Disc>
  );
}
