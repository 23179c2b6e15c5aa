import { Screen } from '../../design-system';
import { HubHeader } from '../../shell/HubHeader';

export function RadioScreen() {
  return <Screen inTab scroll={false} header={<HubHeader />} />;
}
