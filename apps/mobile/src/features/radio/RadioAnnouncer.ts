import { useAnnouncement } from '../../design-system';
import { useRadioStatus } from './status';

/** Says who is talking, and why a press failed. It is silent on air, where the crew would hear it. */
export function RadioAnnouncer(): null {
  const { talker, accent, meter, brief, headline } = useRadioStatus();
  const isNews = talker !== undefined || (accent === 'warning' && !meter);
  useAnnouncement(isNews ? (brief ?? headline) : undefined);
  return null;
}
