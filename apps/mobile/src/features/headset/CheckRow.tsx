import type { ComponentProps } from 'react';
import { Disc, Icon, Row, type IconName } from '../../design-system';

const fills = { waiting: 'raised', active: 'action', done: 'good' } as const;

interface Props extends Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'trailing'> {
  icon: IconName;
  stage: keyof typeof fills;
}

/** Something that the wizard waits for the user to do. */
export function CheckRow({ icon, stage, ...row }: Props) {
  const mark = (
    <Disc fill={fills[stage]}>
      <Icon
        name={stage === 'done' ? 'checkmark' : icon}
        colour={stage === 'waiting' ? 'text' : 'onAccent'}
      />
    </Disc>
  );
  return <Row {...row} leading={mark} />;
}
