import type { ComponentType } from 'react';
import { HeadsetsScreen } from '../features/headset/HeadsetsScreen';
import { HeadsetWizardScreen } from '../features/headset/HeadsetWizardScreen';
import { adminsOnly } from '../features/hub-admin/admins-only';
import { ChannelEditorScreen } from '../features/hub-admin/ChannelEditorScreen';
import { HubAdminScreen } from '../features/hub-admin/HubAdminScreen';
import { CreateHubScreen } from '../features/hubs/CreateHubScreen';
import { HubListScreen } from '../features/hubs/HubListScreen';
import { InviteScreen } from '../features/invites/InviteScreen';
import { JoinScreen } from '../features/invites/JoinScreen';
import { KioskSetupScreen } from '../features/kiosk/KioskSetupScreen';
import { SearchScreen } from '../features/messages/search/SearchScreen';
import { ThreadScreen } from '../features/messages/thread/ThreadScreen';
import { HubLocationScreen } from '../features/map/HubLocationScreen';
import { RadarScreen } from '../features/map/RadarScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { PasskeysScreen } from '../features/settings/PasskeysScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SignedInDevicesScreen } from '../features/settings/SignedInDevicesScreen';
import { TallyScreen } from '../features/tally/TallyScreen';
import type { RouteProps, Routes } from './routes';

export interface StackScreen<Props> {
  component: ComponentType<Props>;
  /** Its address on the web, and in links. */
  path: string;
  /** It calls `useHub`, so it exists only while a hub is live. */
  inHub?: true;
}

/** Every screen that opens over the tabs. With no live hub, the app starts on the first. */
export const screens: { [Name in Exclude<keyof Routes, 'Home'>]?: StackScreen<RouteProps<Name>> } =
  {
    HubList: { component: HubListScreen, path: 'hubs' },
    CreateHub: { component: CreateHubScreen, path: 'hubs/new' },
    Join: { component: JoinScreen, path: 'join/:code?' },
    Plan: { component: PlanScreen, path: 'plan' },
    HubAdmin: { component: adminsOnly(HubAdminScreen), path: 'admin', inHub: true },
    Invite: { component: adminsOnly(InviteScreen), path: 'admin/invite', inHub: true },
    ChannelEditor: {
      component: adminsOnly(ChannelEditorScreen),
      path: 'admin/channel/:channelId?',
      inHub: true,
    },
    Thread: { component: ThreadScreen, path: 'messages/:threadId', inHub: true },
    Search: { component: SearchScreen, path: 'search', inHub: true },
    Radar: { component: RadarScreen, path: 'alerts/radar', inHub: true },
    HubLocation: { component: adminsOnly(HubLocationScreen), path: 'admin/location', inHub: true },
    Settings: { component: SettingsScreen, path: 'settings' },
    Passkeys: { component: PasskeysScreen, path: 'settings/passkeys' },
    SignedInDevices: { component: SignedInDevicesScreen, path: 'settings/devices' },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
    Headsets: { component: HeadsetsScreen, path: 'settings/headsets', inHub: true },
    HeadsetWizard: { component: HeadsetWizardScreen, path: 'settings/wizard', inHub: true },
    Tally: { component: TallyScreen, path: 'settings/tally', inHub: true },
    KioskSetup: { component: adminsOnly(KioskSetupScreen), path: 'admin/kiosk', inHub: true },
  };
