import type { ScreenName, TabName } from './routes';

export const tabPaths: Record<TabName, string> = {
  Radio: 'radio',
  Messages: 'messages',
  Calls: 'calls',
  People: 'people',
  Alerts: 'alerts',
};

/** Each screen's address on the web, and in links. */
export const screenPaths: Record<ScreenName, string> = {
  HubList: 'hubs',
  CreateHub: 'hubs/new',
  Join: 'join/:code?',
  Plan: 'plan',
  HubAdmin: 'admin',
  Invite: 'admin/invite',
  ChannelEditor: 'admin/channel/:channelId?',
  Thread: 'messages/:threadId',
  Search: 'search',
  Radar: 'alerts/radar',
  HubLocation: 'admin/location',
  Settings: 'settings',
  Passkeys: 'settings/passkeys',
  SignedInDevices: 'settings/devices',
  DeleteAccount: 'settings/delete-account',
  Headsets: 'settings/headsets',
  HeadsetWizard: 'settings/wizard',
  Tally: 'settings/tally',
  KioskSetup: 'admin/kiosk',
};
