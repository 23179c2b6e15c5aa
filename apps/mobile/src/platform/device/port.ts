import type { ClientPorts } from '@goodcheck/client/ports';

export type Device = Pick<
  ClientPorts,
  'serverUrl' | 'deviceName' | 'secrets' | 'onOtherTab' | 'vibrate'
>;
