import type { CameraReport } from '@goodcheck/contracts/tally';
import { Disc, Icon, Row } from '../../design-system';
import { useHub } from '../../shell/context';
import { channelTitle } from '../../shell/words';
import { statusLooks } from './status-looks';

interface Props {
  camera: Omit<CameraReport, 'cameraId'>;
  /** Where its status comes from. */
  source: string | undefined;
}

export function CameraRow({ camera: { label, channelId, status }, source }: Props) {
  const channel = useHub().channels.find(({ id }) => id === channelId);
  const { word, icon, fill, ink } = statusLooks[status];
  return (
    <Row
      leading={
        <Disc fill={fill}>
          <Icon name={icon} colour={ink} size={20} />
        </Disc>
      }
      title={`${label} · ${word}`}
      detail={[channel && channelTitle(channel), source].filter(Boolean).join(' · ')}
    />
  );
}
